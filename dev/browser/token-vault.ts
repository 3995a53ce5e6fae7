import type { TokenVault } from "@/src/context/services";

const TOKEN_STORAGE_KEY = "browser-token-vault";

export const tokenVault: TokenVault = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
  saveToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_STORAGE_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_STORAGE_KEY)),
};
