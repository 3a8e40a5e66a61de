"""Translate a TFLite model to ONNX nodes. Only the operators of the face models are supported."""

from __future__ import annotations

from collections.abc import Sequence
from enum import IntEnum
from typing import Any

import numpy as np
from flatbuffers import number_types
from flatbuffers.table import Table
from numpy.typing import ArrayLike, DTypeLike, NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper

TENSOR_DTYPES: dict[int, DTypeLike] = {0: np.float32, 1: np.float16, 2: np.int32}
NHWC_TO_NCHW = [0, 3, 1, 2]
NCHW_TO_NHWC = [0, 2, 3, 1]
IMAGE_RANK = 4
PADDING_VALID = 1
ACTIVATION_NONE = 0
ACTIVATION_RELU = 1


class Opcode(IntEnum):
    """Values of BuiltinOperator in TFLite's schema.fbs."""

    ADD = 0
    CONV_2D = 3
    DEPTHWISE_CONV_2D = 4
    DEQUANTIZE = 6
    MAX_POOL_2D = 17
    RELU = 19
    RESHAPE = 22
    RESIZE_BILINEAR = 23
    PAD = 34
    PRELU = 54


# Index of fused_activation_function in each operator's options table.
ACTIVATION_FIELD_INDICES = {
    Opcode.ADD: 0,
    Opcode.CONV_2D: 3,
    Opcode.DEPTHWISE_CONV_2D: 4,
    Opcode.MAX_POOL_2D: 5,
}


class SchemaTable:
    """FlatBuffers table reader addressed by the field index in TFLite's schema.fbs."""

    def __init__(self, data: bytes, position: int) -> None:
        self.data = data
        self.table = Table(data, position)

    def get_offset(self, field_index: int) -> int:
        """Return the offset of the field, or 0 when it is absent."""
        return int(self.table.Offset(4 + 2 * field_index))

    def read_scalar(self, field_index: int, flags: type = number_types.Int32Flags) -> int:
        """Return an integer field, or 0 when it is absent."""
        offset = self.get_offset(field_index)
        return int(self.table.Get(flags, offset + self.table.Pos)) if offset else 0

    def read_array(self, field_index: int, flags: type = number_types.Int32Flags) -> NDArray[Any]:
        """Return a vector of scalars, which is empty when the field is absent."""
        offset = self.get_offset(field_index)
        return np.asarray(self.table.GetVectorAsNumpy(flags, offset) if offset else [])

    def read_table(self, field_index: int) -> SchemaTable:
        """Return a nested table. Raise ValueError when it is absent."""
        offset = self.get_offset(field_index)
        if not offset:
            raise ValueError(f"table field_index={field_index} is absent")
        return SchemaTable(self.data, self.table.Indirect(offset + self.table.Pos))

    def read_tables(self, field_index: int) -> list[SchemaTable]:
        """Return a vector of tables."""
        offset = self.get_offset(field_index)
        start = self.table.Vector(offset)
        return [
            SchemaTable(self.data, self.table.Indirect(start + 4 * index))
            for index in range(self.table.VectorLen(offset))
        ]


class GraphBuilder:
    """Collects the nodes and initializers of one ONNX graph."""

    def __init__(self) -> None:
        self.nodes: list[NodeProto] = []
        self.initializers: list[TensorProto] = []

    def add_constant(self, value: ArrayLike, dtype: DTypeLike = np.float32) -> str:
        """Add an initializer and return its name."""
        name = f"constant_{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(np.array(value, dtype, order="C"), name))
        return name

    def add_node(
        self,
        operator_type: str,
        inputs: Sequence[str],
        output: str | None = None,
        **attributes: Any,
    ) -> str:
        """Add a node with one output and return the name of that output."""
        name = output or f"node_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator_type, inputs, [name], **attributes))
        return name


def compute_same_pads(
    input_size: Sequence[int], kernel_size: Sequence[int], strides: Sequence[int]
) -> list[int]:
    """Return the ONNX pads that equal TFLite's SAME padding."""
    totals = [
        max((-(-size // stride) - 1) * stride + kernel - size, 0)
        for size, kernel, stride in zip(input_size, kernel_size, strides, strict=True)
    ]
    return [total // 2 for total in totals] + [total - total // 2 for total in totals]


class TfliteTranslator:
    """Appends the operators of one TFLite model to a graph. Rank-4 activations become NCHW."""

    def __init__(self, data: bytes, graph: GraphBuilder) -> None:
        model = SchemaTable(data, int.from_bytes(data[:4], "little"))
        self.graph = graph
        self.subgraph = model.read_tables(2)[0]
        self.opcodes = [
            Opcode(max(code.read_scalar(0, number_types.Int8Flags), code.read_scalar(3)))
            for code in model.read_tables(1)
        ]
        tensors, buffers = self.subgraph.read_tables(0), model.read_tables(4)
        self.shapes: list[list[int]] = [tensor.read_array(0).tolist() for tensor in tensors]
        self.names: dict[int, str] = {}
        self.constants: dict[int, NDArray[Any]] = {}
        for index, tensor in enumerate(tensors):
            buffer = buffers[tensor.read_scalar(2, number_types.Uint32Flags)]
            content = buffer.read_array(0, number_types.Uint8Flags)
            if content.size:
                dtype = TENSOR_DTYPES[tensor.read_scalar(1, number_types.Int8Flags)]
                self.constants[index] = content.view(dtype).reshape(self.shapes[index])

    def translate_model(self, input_name: str) -> list[str]:
        """Connect the NCHW tensor input_name and return the output names, in TFLite's shapes."""
        self.names[int(self.subgraph.read_array(1)[0])] = input_name
        for operator in self.subgraph.read_tables(3):
            opcode = self.opcodes[operator.read_scalar(0, number_types.Uint32Flags)]
            output_index = int(operator.read_array(2)[0])
            if opcode == Opcode.DEQUANTIZE:
                weights = self.constants[int(operator.read_array(1)[0])]
                self.constants[output_index] = weights.astype(np.float32)
            else:
                result = self._add_operator(opcode, operator)
                self.names[output_index] = self._add_activation(opcode, operator, result)
        return [self._restore_layout(index) for index in self.subgraph.read_array(2).tolist()]

    def _restore_layout(self, index: int) -> str:
        if len(self.shapes[index]) != IMAGE_RANK:
            return self.names[index]
        return self.graph.add_node("Transpose", [self.names[index]], perm=NCHW_TO_NHWC)

    def _add_operator(self, opcode: Opcode, operator: SchemaTable) -> str:
        graph, inputs = self.graph, operator.read_array(1).tolist()
        source, output_shape = (
            self.names[inputs[0]],
            self.shapes[int(operator.read_array(2)[0])],
        )
        match opcode:
            case Opcode.CONV_2D | Opcode.DEPTHWISE_CONV_2D | Opcode.MAX_POOL_2D:
                result = self._add_window_operator(opcode, operator.read_table(4), inputs)
            case Opcode.ADD:
                result = graph.add_node("Add", [source, self.names[inputs[1]]])
            case Opcode.RELU:
                result = graph.add_node("Relu", [source])
            case Opcode.PRELU:
                slopes = graph.add_constant(self.constants[inputs[1]].reshape(-1, 1, 1))
                result = graph.add_node("PRelu", [source, slopes])
            case Opcode.PAD:
                pads = self.constants[inputs[1]][NHWC_TO_NCHW].T.ravel()
                result = graph.add_node("Pad", [source, graph.add_constant(pads, np.int64)])
            case Opcode.RESIZE_BILINEAR:
                result = self._add_resize(operator.read_table(4), source, output_shape)
            case Opcode.RESHAPE if len(output_shape) != IMAGE_RANK:
                shape = graph.add_constant(output_shape, np.int64)
                result = graph.add_node("Reshape", [self._restore_layout(inputs[0]), shape])
            case _:
                raise NotImplementedError(
                    f"opcode={opcode.name} with output_shape={output_shape} is unsupported"
                )
        return result

    def _add_window_operator(self, opcode: Opcode, options: SchemaTable, inputs: list[int]) -> str:
        source, input_shape = self.names[inputs[0]], self.shapes[inputs[0]]
        strides = [options.read_scalar(2), options.read_scalar(1)]
        if opcode == Opcode.MAX_POOL_2D:
            kernel_size = [options.read_scalar(4), options.read_scalar(3)]
        else:
            kernel_size = self.shapes[inputs[1]][1:3]
        is_valid = options.read_scalar(0, number_types.Int8Flags) == PADDING_VALID
        pads = [0] * 4 if is_valid else compute_same_pads(input_shape[1:3], kernel_size, strides)
        window: dict[str, Any] = {
            "kernel_shape": kernel_size,
            "strides": strides,
            "pads": pads,
        }
        if opcode == Opcode.MAX_POOL_2D:
            return self.graph.add_node("MaxPool", [source], **window)

        is_depthwise = opcode == Opcode.DEPTHWISE_CONV_2D
        kernel = self.constants[inputs[1]].transpose([3, 0, 1, 2] if is_depthwise else NHWC_TO_NCHW)
        parameters = [self.graph.add_constant(item) for item in (kernel, self.constants[inputs[2]])]
        group_count = input_shape[3] if is_depthwise else 1
        return self.graph.add_node("Conv", [source, *parameters], group=group_count, **window)

    def _add_resize(self, options: SchemaTable, source: str, output_shape: list[int]) -> str:
        if options.read_scalar(2, number_types.BoolFlags):
            mode = "align_corners"
        elif options.read_scalar(3, number_types.BoolFlags):
            mode = "half_pixel"
        else:
            mode = "asymmetric"
        sizes = self.graph.add_constant([output_shape[axis] for axis in NHWC_TO_NCHW], np.int64)
        return self.graph.add_node(
            "Resize",
            [source, "", "", sizes],
            mode="linear",
            coordinate_transformation_mode=mode,
        )

    def _add_activation(self, opcode: Opcode, operator: SchemaTable, source: str) -> str:
        if opcode not in ACTIVATION_FIELD_INDICES or not operator.get_offset(4):
            return source
        field_index = ACTIVATION_FIELD_INDICES[opcode]
        activation = operator.read_table(4).read_scalar(field_index, number_types.Int8Flags)
        if activation == ACTIVATION_NONE:
            return source
        if activation == ACTIVATION_RELU:
            return self.graph.add_node("Relu", [source])
        raise NotImplementedError(f"activation={activation} is unsupported; expected NONE or RELU")
