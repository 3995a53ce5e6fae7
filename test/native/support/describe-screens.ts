import { readdirSync } from "node:fs";
// Imported outside any `describe`, so that its hooks apply to every file.
import "./harness";

const SHARD_COUNT = 2;

/**
 * Declares the tests of one shard of the files in screens/. As a Jest file of its own, each would
 * load and warm up the whole app again, which costs more than its tests.
 */
export function describeScreens(shardIndex: number) {
  const fileNames = readdirSync("test/native/screens", { recursive: true })
    .filter((fileName) => fileName.includes(".test."))
    .sort()
    .filter((_fileName, index) => index % SHARD_COUNT === shardIndex);

  describe.each(fileNames)("%s", (fileName) => {
    require(`../screens/${fileName}`);
  });
}
