"""Speech recognizers that transcribe a clip or give the likelihood of candidate texts."""

from copy import deepcopy
from functools import cache, lru_cache
from typing import Protocol

import numpy as np
import torch
from numpy.typing import NDArray
from transformers import (
    PreTrainedModel,
    Wav2Vec2ForCTC,
    Wav2Vec2Processor,
    WhisperForConditionalGeneration,
    WhisperProcessor,
)
from transformers.modeling_outputs import BaseModelOutput

SAMPLE_RATE = 16_000
# Whisper pads each clip to 30 s. A forced choice between words takes this window at an eighth of
# the cost.
SHORT_WINDOW_SECONDS = 5
WHISPER_POSITIONS_PER_SECOND = 50

Samples = NDArray[np.float32]


class Recognizer(Protocol):
    def transcribe_audio(self, samples: Samples) -> str: ...

    def score_candidates(self, samples: Samples, candidates: list[str]) -> list[float]:
        """Return the natural log-likelihood of each text in `candidates`."""
        ...


class Wav2Vec2Recognizer:
    def __init__(self, model_name: str) -> None:
        self.processor = Wav2Vec2Processor.from_pretrained(model_name)
        self.model = Wav2Vec2ForCTC.from_pretrained(model_name)
        # A caller often transcribes a clip and then scores it.
        self._get_log_probabilities = lru_cache(maxsize=1)(self._compute_log_probabilities)

    def transcribe_audio(self, samples: Samples) -> str:
        return self.processor.decode(self._get_log_probabilities(samples.tobytes()).argmax(-1))

    def score_candidates(self, samples: Samples, candidates: list[str]) -> list[float]:
        log_probabilities = self._get_log_probabilities(samples.tobytes())
        return [self._score_text(log_probabilities, text) for text in candidates]

    def _compute_log_probabilities(self, sample_bytes: bytes) -> torch.Tensor:
        samples = np.frombuffer(sample_bytes, dtype=np.float32)
        inputs = self.processor(samples, sampling_rate=SAMPLE_RATE, return_tensors="pt")
        return self.model(inputs.input_values).logits[0].log_softmax(-1)

    def _score_text(self, log_probabilities: torch.Tensor, text: str) -> float:
        # The model ends every transcript with a word delimiter.
        labels = torch.tensor(self.processor.tokenizer(f"{text.upper()} ").input_ids)
        loss = torch.nn.functional.ctc_loss(
            log_probabilities, labels, [len(log_probabilities)], [len(labels)], reduction="sum"
        )
        return -loss.item()


class WhisperRecognizer:
    def __init__(self, model_name: str) -> None:
        self.processor = WhisperProcessor.from_pretrained(
            model_name, language="en", task="transcribe"
        )
        self.model = WhisperForConditionalGeneration.from_pretrained(model_name)
        self.short_encoder = _shorten_encoder(self.model.get_encoder())

    def transcribe_audio(self, samples: Samples) -> str:
        inputs = self.processor(samples, sampling_rate=SAMPLE_RATE, return_tensors="pt")
        token_ids = self.model.generate(inputs.input_features, language="en", task="transcribe")
        return self.processor.decode(token_ids[0], skip_special_tokens=True).strip()

    def score_candidates(self, samples: Samples, candidates: list[str]) -> list[float]:
        max_length = SHORT_WINDOW_SECONDS * SAMPLE_RATE
        if len(samples) > max_length:
            raise ValueError(f"samples has length {len(samples)}; the limit is {max_length}")
        inputs = self.processor.feature_extractor(
            samples, sampling_rate=SAMPLE_RATE, max_length=max_length, return_tensors="pt"
        )
        encoded = self.short_encoder(inputs.input_features)
        return [self._score_text(encoded, text) for text in candidates]

    def _score_text(self, encoded: BaseModelOutput, text: str) -> float:
        tokenizer = self.processor.tokenizer
        prefix_length = len(tokenizer.prefix_tokens)
        # The full stop keeps a word from scoring as the start of a longer one: "fish" in "fishy".
        token_ids = torch.tensor(tokenizer(f" {text.capitalize()}.").input_ids[:-1])
        logits = self.model(encoder_outputs=encoded, decoder_input_ids=token_ids[None, :-1]).logits
        loss = torch.nn.functional.cross_entropy(
            logits[0, prefix_length - 1 :], token_ids[prefix_length:], reduction="sum"
        )
        return -loss.item()


def _shorten_encoder(encoder: PreTrainedModel) -> PreTrainedModel:
    """Return a copy of Whisper's encoder that takes SHORT_WINDOW_SECONDS of audio."""
    config = deepcopy(encoder.config)
    config.max_source_positions = SHORT_WINDOW_SECONDS * WHISPER_POSITIONS_PER_SECOND
    weights = encoder.state_dict()
    positions = weights["embed_positions.weight"][: config.max_source_positions]
    short_encoder = type(encoder)(config)
    short_encoder.load_state_dict({**weights, "embed_positions.weight": positions})
    return short_encoder.eval()


@cache
def load_recognizer(name: str) -> Recognizer:
    if name == "wav2vec2":
        return Wav2Vec2Recognizer("facebook/wav2vec2-base-960h")
    return WhisperRecognizer(f"openai/{name}")
