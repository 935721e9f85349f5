"""Praat's measurements of a clip, which are independent of the app's own analysis."""

import numpy as np
import parselmouth
from numpy.typing import NDArray
from parselmouth.praat import call

TIME_STEP_SECONDS = 0.01
# Vowels are loud in this band. Fricatives and the voicing of a stop closure are not.
VOWEL_BAND_HZ = (300, 1200)
BAND_SMOOTHING_HZ = 100
MIN_POWER = 1e-12


def measure_acoustics(sound: parselmouth.Sound, max_formant_hz: float) -> dict[str, list[float]]:
    """Return tracks with one value each TIME_STEP_SECONDS from 0. An undefined value is 0."""
    levels_db = _measure_vowel_band(sound)
    times = np.arange(len(levels_db)) * TIME_STEP_SECONDS
    pitch = sound.to_pitch(TIME_STEP_SECONDS)
    formants = sound.to_formant_burg(TIME_STEP_SECONDS, maximum_formant=max_formant_hz)
    tracks = {
        "vowelBandDb": levels_db,
        "pitchHz": [pitch.get_value_at_time(time) for time in times],
        "firstFormantHz": [formants.get_value_at_time(1, time) for time in times],
        "secondFormantHz": [formants.get_value_at_time(2, time) for time in times],
    }
    return {name: np.nan_to_num(values).tolist() for name, values in tracks.items()}


def _measure_vowel_band(sound: parselmouth.Sound) -> NDArray[np.float64]:
    samples = call(sound, "Filter (pass Hann band)", *VOWEL_BAND_HZ, BAND_SMOOTHING_HZ).values[0]
    step = round(TIME_STEP_SECONDS * sound.sampling_frequency)
    blocks = samples[: len(samples) // step * step].reshape(-1, step)
    return 10 * np.log10(np.mean(blocks**2, axis=1) + MIN_POWER)
