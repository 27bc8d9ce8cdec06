"""Trains the writer's adapter on the examples in a run's folder. Run it again to go on where it stopped."""

import argparse
import os
from concurrent.futures import ThreadPoolExecutor
from itertools import islice
from pathlib import Path

import torch
from safetensors.torch import load_file, save_file

from example import load_examples
from model import Model

BATCH = 10
WARM_UP_STEPS = 10
SAVE_EVERY = 20
# What is measured and kept is a running average of the weights, so a run that is stopped early
# needs no cooling down.
AVERAGING = 0.05
# T5 does not scale attention, so its query weights are small and take smaller steps.
QUERY_RATE = 0.4
# Bounds the memory that one example takes.
MAX_TOKENS = 450
SHIPPED = Path(__file__).resolve().parents[1] / "scribe/data/writer/adapter.safetensors"


def one_core():
    """Each thread takes a whole example: no padding, and no core waits for another mid-layer."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def replace(path, write):
    draft = path.with_suffix(".partial")
    write(draft)
    draft.replace(path)


def per_token(loss, examples):
    return float(loss) / sum(len(example.target) for example in examples)


class Run:
    def __init__(self, args, pool):
        self.folder, self.pool = args.run, pool
        self.weights = {name: value.float() for name, value in load_file(args.adapter).items()}
        # The model reads the same memory that the optimiser writes. Threads do not wait for a step,
        # so a gradient may be one step old.
        self.read = {name: weight.data.requires_grad_() for name, weight in self.weights.items()}
        self.model = Model(args.base, self.read, pool)
        groups = [
            {"params": [weight for name, weight in self.weights.items() if (".q." in name) == is_query], "share": share}
            for is_query, share in ((True, QUERY_RATE), (False, 1))
        ]
        self.optimizer = torch.optim.AdamW(groups, betas=(0.85, 0.98), weight_decay=0.0, fused=True)
        self.step, self.least_loss, self.average = 0, None, self.snapshot()
        if (self.folder / "state.pt").exists():
            self.step, self.least_loss, self.average, weights, moments = torch.load(self.folder / "state.pt")
            self.restore(weights)
            self.optimizer.load_state_dict(moments)

    def snapshot(self):
        return {name: weight.clone() for name, weight in self.weights.items()}

    def restore(self, values):
        for name, weight in self.weights.items():
            weight.copy_(values[name])

    def save(self):
        state = (self.step, self.least_loss, self.average, self.snapshot(), self.optimizer.state_dict())
        replace(self.folder / "state.pt", lambda path: torch.save(state, path))

    def export(self, file):
        halves = {name: value.half() for name, value in self.average.items()}
        replace(self.folder / file, lambda path: save_file(halves, path))

    def gradients(self, example):
        loss = self.model.summed_loss(example)
        return loss.item(), torch.autograd.grad(loss, list(self.read.values()))

    def learn(self, examples, rate_at):
        results, total = self.pool.map(self.gradients, examples), 0
        while batch := list(islice(results, BATCH)):
            losses, gradients = zip(*batch)
            for weight, parts in zip(self.weights.values(), zip(*gradients)):
                weight.grad = torch.stack(parts).sum(0)
            torch.nn.utils.clip_grad_norm_(self.weights.values(), 1.0)
            for group in self.optimizer.param_groups:
                group["lr"] = rate_at(self.step) * group["share"]
            self.optimizer.step()
            for name, weight in self.weights.items():
                self.average[name].lerp_(weight, AVERAGING)
            self.step += 1
            total += sum(losses)
        return per_token(total, examples)

    def measure(self, held_out):
        """Keeps the averaged adapter if it beats every earlier one, the starting one included."""
        current = self.snapshot()
        self.restore(self.average)
        loss = per_token(sum(self.pool.map(torch.no_grad()(self.model.summed_loss), held_out)), held_out)
        self.restore(current)
        is_best = self.least_loss is not None and loss < self.least_loss
        if is_best:
            self.export("adapter.safetensors")
        self.least_loss = min(loss, self.least_loss or loss)
        print(f"step {self.step}: held-out loss {loss:.4f}{', kept' * is_best}", flush=True)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("base", type=Path, help="the folder with Flan-T5's model.safetensors and tokenizer.json")
    parser.add_argument("run", type=Path, help="the folder that writeExamples.ts wrote")
    parser.add_argument("--adapter", type=Path, default=SHIPPED, help="the adapter to start from")
    parser.add_argument("--threads", type=int, default=os.cpu_count())
    parser.add_argument("--rate", type=float, default=2e-4)
    parser.add_argument("--measure-every", type=int, default=200, metavar="STEPS")
    args = parser.parse_args()

    one_core()
    examples = load_examples(args.base, args.run / "train.jsonl")
    examples = [it for it in examples if len(it.source) + len(it.fed) <= MAX_TOKENS]
    # Every third stretch is enough to rank checkpoints.
    held_out = load_examples(args.base, args.run / "held-out.jsonl")[::3]
    steps = len(examples) // BATCH

    def rate_at(step):
        return args.rate * min((step + 1) / WARM_UP_STEPS, 1, 2 * (1 - step / steps))

    with ThreadPoolExecutor(args.threads, initializer=one_core) as pool:
        run = Run(args, pool)
        if run.least_loss is None:
            run.measure(held_out)
        while run.step < steps:
            some = examples[run.step * BATCH : min(run.step + SAVE_EVERY, steps) * BATCH]
            loss = run.learn(some, rate_at)
            print(f"step {run.step} of {steps}: loss {loss:.4f}", flush=True)
            if run.step % args.measure_every < SAVE_EVERY or run.step == steps:
                run.measure(held_out)
            run.save()
            run.export("latest.safetensors")


if __name__ == "__main__":
    main()
