/** The API of react-native-event-source with patches/react-native-event-source+1.1.0.patch. */
declare module 'react-native-event-source' {
  interface Options {
    method: string;
    headers: Record<string, string>;
    body?: string | FormData;
    /** The limit for the whole request in milliseconds; 0 disables it. */
    timeout: number;
    /** When true, the request is repeated each time that it ends. */
    reconnect: boolean;
    onUploadProgress?: (event: { loaded: number; total: number }) => void;
  }

  export default class EventSource {
    constructor(url: string, options: Options);
    /** `progress` fires for any received bytes, comment heartbeats included. */
    addEventListener(type: 'progress', listener: () => void): void;
    /** `end` fires when the request ends; `status` is 0 when there was no response. */
    addEventListener(
      type: 'end',
      listener: (event: { status: number; responseText: string }) => void,
    ): void;
    addEventListener(type: string, listener: (event: { data: string }) => void): void;
    close(): void;
  }
}
