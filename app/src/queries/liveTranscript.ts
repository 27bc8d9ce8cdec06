import type { Utterance } from '@chartwren/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useOnline } from '../store/connectionStore';
import { useOutboxStore } from '../store/outboxStore';
import { routeKey } from './routeQuery';

const WAIT_SECONDS = 10;
const NEXT_WAIT_MS = 250;
const RETRY_MS = 3_000;

/** Who spoke is settled as more is heard, so the last lines are read again. */
const REREAD_LINES = 40;

const NOTHING_YET: Utterance[] = [];

async function readOn(
  id: string,
  heard: Utterance[],
  signal: AbortSignal,
): Promise<Utterance[]> {
  const read = (from: number, wait: number) =>
    api.call(
      'getLiveTranscript',
      { params: { id }, query: { from, wait } },
      { signal },
    );
  const news = await read(heard.length, WAIT_SECONDS);
  if (heard.length === 0) return news.utterances;
  if (news.utterances.length === 0) return heard;
  const tail = await read(Math.max(0, heard.length - REREAD_LINES), 0);
  return [...heard.slice(0, tail.from), ...tail.utterances];
}

/** `behind` means that audio is being kept, but is not being transcribed now. */
export function useLiveTranscript(id: string, enabled = true) {
  const online = useOnline();
  const onServer = useOutboxStore(({ operations }) =>
    operations.every(
      ({ lane, route }) => lane !== id || route !== 'createVisit',
    ),
  );
  const heldUp = useOutboxStore(
    ({ operations, delays }) =>
      id in delays ||
      operations.some(({ lane, refusal }) => lane === id && refusal),
  );
  const { data = NOTHING_YET, isError } = useQuery({
    queryKey: routeKey('getLiveTranscript', { params: { id } }),
    queryFn: ({ client, queryKey, signal }) =>
      readOn(id, client.getQueryData(queryKey) ?? NOTHING_YET, signal),
    enabled: enabled && online && onServer,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : NEXT_WAIT_MS),
  });
  return { utterances: data, behind: !online || isError || heldUp };
}
