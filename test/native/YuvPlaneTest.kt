package app.kelvmark.video

import java.nio.ByteBuffer
import kotlin.math.abs

private const val WIDTH = 8
private const val HEIGHT = 2
private const val ROW_STRIDE = 16

/** White, red, green and blue, each 2×2 pixels. */
private val COLOURS = listOf(listOf(255, 255, 255), listOf(255, 0, 0), listOf(0, 255, 0), listOf(0, 0, 255))

/** The BT.601 values of 100 % colour bars. */
private val EXPECTED_YUV = listOf(listOf(235, 128, 128), listOf(81, 90, 240), listOf(145, 54, 34), listOf(41, 240, 110))

/** Converts colour bars into NV12 (interleaved chroma) with padded rows. */
fun main() {
    val rowBytes = COLOURS.flatMap { rgb -> rgb + 255 + rgb + 255 }.map { it.toByte() }
    val luma = ByteArray(ROW_STRIDE * HEIGHT)
    val chroma = ByteArray(ROW_STRIDE)
    val planes =
        listOf(
            YuvPlane(ByteBuffer.wrap(luma), ROW_STRIDE, 1),
            YuvPlane(ByteBuffer.wrap(chroma), ROW_STRIDE, 2),
            YuvPlane(ByteBuffer.wrap(chroma, 1, ROW_STRIDE - 1).slice(), ROW_STRIDE, 2),
        )

    convertRgbaToYuv420((rowBytes + rowBytes).toByteArray(), WIDTH, HEIGHT, planes)

    for ((index, expected) in EXPECTED_YUV.withIndex()) {
        val samples = listOf(luma[ROW_STRIDE + 2 * index + 1], chroma[2 * index], chroma[2 * index + 1])
        val actual = samples.map { it.toInt() and 0xFF }
        check(actual.indices.all { abs(actual[it] - expected[it]) <= 1 }) { "Bar $index: expected $expected, got $actual" }
    }
    println("YuvPlane.kt matches the BT.601 colour bars")
}
