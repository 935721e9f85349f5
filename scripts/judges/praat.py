"""Praat as the peer of the pitch tracker, and to resynthesize speech with a known fault."""

import numpy as np
import parselmouth
from parselmouth.praat import call

TIME_STEP_SECONDS = 0.01
# Praat's defaults.
PITCH_FLOOR_HZ = 75
PITCH_CEILING_HZ = 600

CHILD_FORMANT_RATIO = 1.2
CHILD_PITCH_HZ = 320


def track_pitch(sound: parselmouth.Sound, range_hz: list[float] | None) -> dict:
    floor_hz, ceiling_hz = range_hz or (PITCH_FLOOR_HZ, PITCH_CEILING_HZ)
    pitch = sound.to_pitch(TIME_STEP_SECONDS, floor_hz, ceiling_hz)
    return {"startSeconds": pitch.x1, "pitchHz": pitch.selected_array["frequency"].tolist()}


def resynthesize_sound(sound: parselmouth.Sound, edit: dict) -> parselmouth.Sound:
    """Apply `edit`, a `SpeechEdit` of scripts/lib/judges.ts, by overlap-add."""
    # Overlap-add cuts unvoiced sounds into pieces of random length.
    parselmouth.praat.run("random_initializeWithSeedUnsafelyButPredictably(1)")
    if edit["type"] == "lengthen":
        return sound.lengthen(PITCH_FLOOR_HZ, PITCH_CEILING_HZ, edit["factor"])
    if edit["type"] == "child":
        arguments = (PITCH_FLOOR_HZ, PITCH_CEILING_HZ, CHILD_FORMANT_RATIO, CHILD_PITCH_HZ, 1, 1)
        return call(sound, "Change gender", *arguments)
    return _replace_contour(sound, edit)


def _replace_contour(sound: parselmouth.Sound, edit: dict) -> parselmouth.Sound:
    pitch = sound.to_pitch(TIME_STEP_SECONDS, PITCH_FLOOR_HZ, PITCH_CEILING_HZ)
    pitch_hz = pitch.selected_array["frequency"]
    times, voiced_hz = pitch.xs()[pitch_hz > 0], pitch_hz[pitch_hz > 0]
    median_hz = np.median(voiced_hz)
    if edit["type"] == "scale-contour":
        semitones = edit["factor"] * 12 * np.log2(voiced_hz / median_hz)
    else:
        semitones = np.interp(times, edit["timesSeconds"], edit["semitones"])

    tier = call("Create PitchTier", "contour", sound.xmin, sound.xmax)
    for time, value in zip(times, semitones, strict=True):
        call(tier, "Add point", time, median_hz * 2 ** (value / 12))
    manipulation = call(
        sound, "To Manipulation", TIME_STEP_SECONDS, PITCH_FLOOR_HZ, PITCH_CEILING_HZ
    )
    call([manipulation, tier], "Replace pitch tier")
    return call(manipulation, "Get resynthesis (overlap-add)")
