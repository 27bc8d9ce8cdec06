import type { ModelNews } from '../work/childMessages';
import { ProgressBars } from './progress';

/** Tells the operator, on standard error, how loading the models goes. */
export function showModelNews(): (news: ModelNews) => void {
  const bars = new ProgressBars();
  return (news) => {
    if (news.type === 'progress') return bars.show(news.progress);
    bars.end();
    console.error(
      news.type === 'loaded'
        ? 'The models are ready.'
        : `The models could not be loaded, so no note can be written yet.\n${news.reason}`,
    );
  };
}
