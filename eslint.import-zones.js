import { readdirSync } from "node:fs";
import path from "node:path";

/** A layer imports only itself and the layers after it. */
const APP_LAYERS = [
  "src/launch",
  "app",
  "src/components",
  "src/hooks",
  "src/store",
  "src/api",
  "src/context",
  "src/utils",
  "src/i18n",
  "src/theme.ts",
];
const LAYERS_WITH_SUBJECTS = ["src/components", "src/hooks", "src/utils"];
const UI_DIRECTORIES = LAYERS_WITH_SUBJECTS.map((layer) => `${layer}/ui`);

function listSubdirectories(directory) {
  return readdirSync(path.join(import.meta.dirname, directory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => `${directory}/${entry.name}`);
}

const subjectDirectories = LAYERS_WITH_SUBJECTS.flatMap(listSubdirectories).filter(
  (directory) => !UI_DIRECTORIES.includes(directory),
);

/** For `import-x/no-restricted-paths`: a file in `target` imports no value or type in `from`. */
export const IMPORT_ZONES = [
  {
    target: ["index.ts", "app", "src", "server/src"],
    from: ["dev", "test", "bench"],
    message: "Shipped code must not import dev/, test/ or bench/.",
  },
  { target: "bench", from: "test", message: "Share code with test/ through dev/." },
  { target: "test", from: "bench", message: "Share code with bench/ through dev/." },
  {
    target: ["index.ts", "app", "src"],
    from: "server",
    message: "The app must not import the server. Share code through @dawnstand/contract.",
  },
  {
    target: "server/src",
    from: ["app", "src"],
    message: "The server must not import the app. Share code through @dawnstand/contract.",
  },
  {
    target: APP_LAYERS,
    from: "src/device",
    message: "Only an entry imports src/device/. Read the service from the services context.",
  },
  ...APP_LAYERS.slice(1).map((layer) => ({
    target: layer,
    from: APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer)),
    message: `Imports run one way: ${APP_LAYERS.join(", ")}.`,
  })),
  {
    target: UI_DIRECTORIES,
    from: [...subjectDirectories, "src/store", "src/api"],
    message: "ui/ imports no subject, store or API. Pass the data in.",
  },
  ...listSubdirectories("server/src").map((directory) => ({
    target: directory,
    from: "server/src/*/**",
    except: [
      `${directory}/**`,
      "server/src/{database,http}/**",
      "server/src/*/*.{module,service}.ts",
    ],
    message: "Import only the *.module.ts and *.service.ts files of another Nest module.",
  })),
];
