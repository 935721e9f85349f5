/** "wifi" is any connection that is not cellular, Ethernet included. */
export type ConnectionType = "wifi" | "cellular" | "none";

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  /** Reports each change of type. Returns the function that removes the listener. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
