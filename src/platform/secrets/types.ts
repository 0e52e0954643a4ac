/** Short texts that only this app may read. A name is made of letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
}
