"""A frozen linear layer whose products, forward and backward, are taken in 8 bits, as the product's graphs take them."""

import torch

from graph import SCHEMES, rotation

torch.backends.quantized.engine = "fbgemm"
kernels = torch.ops.quantized

SCHEME = SCHEMES["rotated"]
ROTATION = torch.tensor(rotation(SCHEME["rotate"]), dtype=torch.float32)


def evened(rows):
    """Rotated rows with a peak of 1, and the peak that each had."""
    even = (rows.reshape(-1, len(ROTATION)) @ ROTATION).view(rows.shape)
    peak = torch.maximum(even.amax(1, keepdim=True), -even.amin(1, keepdim=True)).clamp_(min=1e-30)
    return even.mul_(1 / peak), peak


def packed(weight):
    even, peak = evened(weight)
    scales = peak.flatten().double() / SCHEME["levels"]
    small = torch.quantize_per_channel(even * peak, scales, torch.zeros(len(scales), dtype=torch.long), 0, torch.qint8)
    return kernels.linear_prepack(small, None)


def product(rows, weight):
    even, peak = evened(rows)
    return kernels.linear_dynamic(even, weight, False).mul_(peak)


class Product(torch.autograd.Function):
    @staticmethod
    def forward(context, rows, layer):
        context.layer = layer
        return product(rows, layer.weight)

    @staticmethod
    def backward(context, gradient):
        return product(gradient, context.layer.transposed), None


class Frozen:
    def __init__(self, weight, passes_gradients):
        self.weight = packed(weight)
        self.transposed = packed(weight.T.contiguous()) if passes_gradients else None

    def __call__(self, rows):
        return Product.apply(rows, self)
