import type { EngineMessage, PackingEngine } from '../../modules/packing-engine/src/types';

async function* readMessages(response: Response): AsyncGenerator<EngineMessage> {
  if (!response.ok || !response.body) throw new Error(`/engine responded ${response.status}`);
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let incompleteLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (incompleteLine + chunk.value).split('\n');
    incompleteLine = lines.pop() ?? '';
    yield* lines.map((line): EngineMessage => JSON.parse(line));
  }
}

/** The real engine, built for the desktop and reached through the dev server. */
export const desktopEngine: PackingEngine = {
  async calculate(request, { signal, onProgress }) {
    try {
      const response = await fetch('/engine', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      });
      for await (const message of readMessages(response)) {
        if (message.type === 'error') throw new Error(message.message);
        if (message.type === 'result') return message;
        onProgress(message.progressRatio);
      }
      throw new Error('/engine closed the response without a result');
    } catch (error) {
      if (signal.aborted) return { status: 'cancelled' };
      throw error;
    }
  },
};
