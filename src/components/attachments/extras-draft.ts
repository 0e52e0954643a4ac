import { createStore } from 'zustand/vanilla';

import type { App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { MAX_ATTACHMENTS, photoContent, voiceContent, writtenContent } from '@/lib/attachments/content';
import { NO_CHANGES, type AttachmentContent, type ExtraChanges } from '@/lib/attachments/extras';
import { Problem } from '@/lib/text/problem';
import { holdDraftMedia, storeMedia, storePhoto } from '@/operations/media';
import type { IncomingFile } from '@/platform/file-picker/types';
import type { Recording } from '@/platform/voice/types';

export interface DraftState {
  changes: ExtraChanges;
  /** How many photos and recordings are still being made ready. */
  preparing: number;
  recording?: Recording;
  failure?: Problem;
}

const notRecorded = (cause: unknown): never => {
  throw new Problem('attachments.problem.notRecorded', undefined, { cause });
};

/** A form's unsaved extras, and the slow work that adds to them. */
export class ExtrasDraft {
  readonly state = createStore<DraftState>(() => ({ changes: NO_CHANGES, preparing: 0 }));
  private work = Promise.resolve();
  private readonly holds: (() => Promise<void>)[] = [];
  private made = 0;
  private isOpen = true;

  constructor(private readonly app: App) {}

  /** Returns a cleanup function to call when the form closes. */
  open(): () => void {
    this.isOpen = true;
    return () => {
      this.isOpen = false;
      this.discardRecording();
      this.work.then(() => Promise.all(this.holds.splice(0).map((letGo) => letGo()))).catch(asProblem);
    };
  }

  change(next: (changes: ExtraChanges) => ExtraChanges): void {
    this.state.setState(({ changes }) => ({ changes: next(changes), failure: undefined }));
  }

  fail = (error: unknown): void => this.state.setState({ failure: asProblem(error) });

  addWords(text: string): void {
    const content = writtenContent(text);
    if (content.text !== null) this.add(content);
  }

  /** Takes as many as there is `room` for. One that is refused doesn't stop the others. */
  addPhotos(files: readonly IncomingFile[], room: number): void {
    this.state.setState({ failure: undefined });
    if (files.length > room) this.fail(new Problem('attachments.problem.tooMany', { max: MAX_ATTACHMENTS }));
    for (const file of files.slice(0, Math.max(0, room)))
      this.prepare(async () => photoContent(await storePhoto(this.app.services, file)));
  }

  async startRecording(permitted: Promise<boolean>): Promise<void> {
    if (!(await permitted.catch(notRecorded))) return;
    const recording = await this.app.services.voice.record().catch(notRecorded);
    // The user may have pressed again or closed the form while the microphone was opening.
    this.discardRecording();
    this.state.setState({ recording, failure: undefined });
    if (!this.isOpen) this.discardRecording();
  }

  keepRecording = (): void => {
    const stopping = this.takeRecording()?.stop().catch(notRecorded);
    if (!stopping) return;
    this.prepare(async () => {
      const { bytes, mimeType, durationSec } = await stopping;
      return voiceContent(await storeMedia(this.app.services, bytes), mimeType, durationSec);
    });
  };

  discardRecording = (): void =>
    void this.takeRecording()
      ?.stop()
      .catch(() => undefined);

  /** Waits for pending work and returns the changes, or null if that work failed or the form closed. */
  settle = async (): Promise<ExtraChanges | null> => {
    const { failure } = this.state.getState();
    this.keepRecording();
    await this.work;
    const settled = this.state.getState();
    return this.isOpen && (!settled.failure || settled.failure === failure) ? settled.changes : null;
  };

  private takeRecording(): Recording | undefined {
    const { recording } = this.state.getState();
    if (recording) this.state.setState({ recording: undefined });
    return recording;
  }

  private add(content: AttachmentContent): void {
    if (content.mediaHash) this.holds.push(holdDraftMedia(this.app, content.mediaHash));
    const attachment = { ...content, id: `new-${++this.made}` };
    this.state.setState(({ changes }) => ({ changes: { ...changes, added: [...changes.added, attachment] } }));
  }

  // One at a time, which keeps their order and holds one full-size picture in memory.
  private prepare(make: () => Promise<AttachmentContent>): void {
    const count = (step: number): void => this.state.setState(({ preparing }) => ({ preparing: preparing + step }));
    count(1);
    this.work = this.work
      .then(make)
      .then((content) => this.add(content), this.fail)
      .then(() => count(-1));
  }
}
