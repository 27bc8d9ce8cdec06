// Makes the recording that `chartwren doctor` times the models on. Needs ffmpeg.
//   node --import tsx test/support/writeDoctorSample.ts
import { SAMPLE_RECORDING } from '@chartwren/server/doctor/capacity';
import { execFileSync } from 'node:child_process';
import { VISIT_SCRIPT } from './visitScript';
import { speechFile } from './voice';

execFileSync('ffmpeg', [
  ...['-y', '-loglevel', 'error', '-i', await speechFile(VISIT_SCRIPT)],
  ...['-t', '60', '-c:a', 'libopus', '-b:a', '16k', SAMPLE_RECORDING],
]);
