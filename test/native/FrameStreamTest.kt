package app.kelvmark.usb

import java.io.IOException
import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit

private const val FAKE_FD = 9000

/** Runs FrameStream.kt, the JNI shim and frame_stream.c together, on the kernel in fake_linux.c. */
fun main() {
    val request = StreamRequest(isBulk = false, endpoint = 0x81, packetBytes = 64, maxFrameBytes = 100)
    check(runCatching { FrameStream(-1, request) }.exceptionOrNull() is IOException) { "A failed start must throw" }

    // Both read CLOCK_MONOTONIC.
    val startMs = System.nanoTime() / 1e6
    val stream = FrameStream(FAKE_FD, request)
    val frame = stream.next()
    check((frame["bytes"] as ByteArray).contentEquals(byteArrayOf(1, 2, -1))) { "The bytes changed on the way" }
    check(frame["tsMs"] as Double in startMs..System.nanoTime() / 1e6) { "The arrival time is off" }
    check("1 frames" in stream.summary()) { stream.summary() }

    val waiting = CompletableFuture.supplyAsync { runCatching { stream.next() }.isFailure }
    Thread.sleep(50)
    stream.close()
    check(waiting.get(10, TimeUnit.SECONDS)) { "Closing must fail a waiting read" }

    stream.close()
    check(runCatching { stream.next() }.isFailure && stream.summary() == "closed") { "A closed stream was used" }
    println("FrameStream.kt works through JNI")
}
