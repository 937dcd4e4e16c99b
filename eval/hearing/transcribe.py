"""Reads [{path, text, windows}] as JSON, and prints Whisper's word errors for each MP3. For evaluation only."""

import json
import sys

import jiwer
import miniaudio
import numpy
import torch
from transformers import WhisperForConditionalGeneration, WhisperProcessor

MODEL = "openai/whisper-small"
RATE = 16000

torch.set_num_threads(2)
processor = WhisperProcessor.from_pretrained(MODEL)
model = WhisperForConditionalGeneration.from_pretrained(MODEL)


def hear(samples):
    features = processor(samples, sampling_rate=RATE, return_tensors="pt").input_features
    tokens = model.generate(features, language="en", task="transcribe")
    return processor.batch_decode(tokens, skip_special_tokens=True)[0]


def score(job):
    audio = miniaudio.decode_file(job["path"], miniaudio.SampleFormat.FLOAT32, 1, RATE)
    samples = numpy.asarray(audio.samples)
    heard = " ".join(hear(samples[int(start * RATE) : int(end * RATE)]) for start, end in job["windows"])
    result = jiwer.process_words(processor.tokenizer.normalize(job["text"]), processor.tokenizer.normalize(heard))
    said, got = result.references[0], result.hypotheses[0]
    return {
        "words": len(said),
        "errors": result.substitutions + result.deletions + result.insertions,
        "misheard": [
            f"{' '.join(said[c.ref_start_idx : c.ref_end_idx])} → {' '.join(got[c.hyp_start_idx : c.hyp_end_idx])}"
            for c in result.alignments[0]
            if c.type != "equal"
        ],
    }


print(json.dumps([score(job) for job in json.load(sys.stdin)]))
