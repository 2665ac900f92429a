import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';

import { phone } from './phone';

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  private contents(): string[] {
    return [...phone.files.keys()].filter(
      (uri) => uri === this.uri || uri.startsWith(`${this.uri}/`),
    );
  }
  get exists(): boolean {
    return this.contents().length > 0;
  }
  delete(): void {
    if (!this.exists) throw new Error('No such file');
    for (const uri of this.contents()) phone.files.delete(uri);
  }
}

export class Directory extends Entry {
  create(): void {}
}

export class File extends Entry {
  static async pickFileAsync(): Promise<{ result: File | null }> {
    if (phone.fileToPick === null) return { result: null };
    const file = new File('file:///picked/export.json');
    file.write(phone.fileToPick);
    return { result: file };
  }
  get size(): number {
    return phone.files.get(this.uri)!.length;
  }
  async text(): Promise<string> {
    return phone.files.get(this.uri)!;
  }
  write(text: string): void {
    phone.files.set(this.uri, text);
  }
  async move(destination: File): Promise<void> {
    if (destination.exists) throw new Error('Destination already exists');
    destination.write(await this.text());
    this.delete();
  }
}

export const Paths = { cache: new Directory('file:///cache') };

/** The "PDF" holds its HTML, under a random name as on a phone. */
export const printToFileAsync: typeof Print.printToFileAsync = async ({
  html = '',
  ...options
} = {}) => {
  if (phone.printing.fails) throw new Error('Printing failed');
  phone.printing.options.push(options);
  const file = new File(Paths.cache, 'Print', `${Math.random()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
};

export const shareAsync: typeof Sharing.shareAsync = async (uri) => {
  phone.shared.push({ name: uri.split('/').at(-1)!, content: await new File(uri).text() });
};
