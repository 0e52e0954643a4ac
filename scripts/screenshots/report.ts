import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { unseenStrings } from './strings';

const OUTPUT = 'build/screenshots';

/** What a tour has seen and found. */
export class Report {
  private words = new Set<string>();
  private screens = 0;
  private faults = 0;

  pathOf(name: string): string {
    return join(OUTPUT, name);
  }

  saw(words: string[]): void {
    this.screens++;
    for (const line of words) this.words.add(line);
  }

  fault(where: string, what: string): void {
    this.faults++;
    console.error(`${where}: ${what}`);
    process.exitCode = 1;
  }

  async close(): Promise<void> {
    await mkdir(OUTPUT, { recursive: true });
    await writeFile(this.pathOf('unseen-strings.txt'), unseenStrings(this.words).join('\n'));
    const seconds = Math.round(process.uptime());
    console.log(`Screens: ${this.screens}. Faults: ${this.faults}. Seconds: ${seconds}. Pictures: ${OUTPUT}`);
  }
}
