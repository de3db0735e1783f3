import {createTaskQueue, type EnqueueTask} from '@helpers/createTaskQueue';
import {clampNumber} from '@helpers/numbers';
import {createStateStore, type ReadableStore} from '@modules/samples';
import type {AudioPlayer} from '@services/types';

interface PlaybackState {
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
}

/** No method rejects: a failure calls `onFailure`. */
interface PlaybackController extends ReadableStore<PlaybackState> {
  togglePlayback(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Frees the player and keeps the position. */
  release(): Promise<void>;
}

interface PlaybackOptions {
  player: AudioPlayer;
  path: string;
  durationMs: number;
  onFailure(): void;
}

/** The device has one player, which the controllers of a screen share. */
interface PlayerLease {
  enqueueTask: EnqueueTask;
  /** Stops the controller whose file is loaded. */
  stopOwner: (() => Promise<void>) | null;
}

const leases = new WeakMap<AudioPlayer, PlayerLease>();

export function createPlaybackController({
  player,
  path,
  durationMs,
  onFailure,
}: PlaybackOptions): PlaybackController {
  const lease = leases.get(player) ?? {
    enqueueTask: createTaskQueue(),
    stopOwner: null,
  };
  leases.set(player, lease);
  const {getState, setState, subscribe} = createStateStore<PlaybackState>({
    isPlaying: false,
    positionMs: 0,
    durationMs,
  });

  function isOwner(): boolean {
    return lease.stopOwner === stopPlayer;
  }

  async function stopPlayer(): Promise<void> {
    if (isOwner()) {
      lease.stopOwner = null;
      setState({isPlaying: false});
      await player.stop();
    }
  }

  function runCommand(command: () => Promise<void>): Promise<void> {
    return lease.enqueueTask(command).catch(() => {
      setState({isPlaying: false});
      onFailure();
    });
  }

  async function startPlayer(): Promise<void> {
    const {positionMs} = getState();
    await lease.stopOwner?.();
    await player.start(path, {
      onProgress: progress => isOwner() && setState(progress),
      onEnd: () =>
        runCommand(async () => {
          await stopPlayer();
          setState({positionMs: 0});
        }),
    });
    lease.stopOwner = stopPlayer;
    if (positionMs > 0) {
      await player.seek(positionMs);
    }
  }

  return {
    getState,
    subscribe,
    togglePlayback: () =>
      runCommand(async () => {
        const {isPlaying} = getState();
        if (!isOwner()) {
          await startPlayer();
        } else {
          await (isPlaying ? player.pause() : player.resume());
        }
        setState({isPlaying: !isPlaying});
      }),
    seek(requestedMs) {
      const positionMs = Math.round(
        clampNumber(requestedMs, 0, getState().durationMs),
      );
      setState({positionMs});
      return runCommand(async () => {
        if (isOwner()) {
          await player.seek(positionMs);
        }
      });
    },
    release: () => runCommand(stopPlayer),
  };
}
