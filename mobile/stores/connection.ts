import { create } from 'zustand';

interface Connection {
  /** False without a network, and also while the server can't be reached. */
  online: boolean;
}

export const useConnection = create<Connection>()(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}
