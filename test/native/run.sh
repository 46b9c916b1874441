#!/usr/bin/env bash
# Tests as much of the native code as runs without Android. Needs Linux, gcc, cmake, a JDK, kotlinc and ktlint.
set -euo pipefail
cd "$(dirname "$0")/../.."

for tool in gcc cmake javac kotlinc ktlint; do
  command -v "$tool" >/dev/null || { echo "$tool is not on the PATH; see docs/cameras.md." >&2; exit 1; }
done

main=modules/kelvmark-usb/android/src/main
out=$PWD/build/native
jdk=$(dirname "$(dirname "$(readlink -f "$(command -v javac)")")")
strict=(-Wall -Wextra -Wconversion -Wshadow -Werror)
rm -rf "$out"
mkdir -p "$out"

echo "== frame_stream.c under the address and undefined-behaviour sanitizers"
gcc -std=gnu11 -g -O1 -pthread "${strict[@]}" -fsanitize=address,undefined -fno-sanitize-recover=all \
  -I$main/cpp $main/cpp/frame_stream.c test/native/{fake_usbfs,frame_stream_test}.c -o "$out/frame_stream_test"
timeout 120 "$out/frame_stream_test"

echo "== The JNI library, from the module's own CMakeLists.txt"
gcc -std=gnu11 -fPIC -r "${strict[@]}" -I$main/cpp test/native/{fake_usbfs,fake_linux}.c -o "$out/fake.o"
cmake -S $main/cpp -B "$out" --log-level=WARNING -DCMAKE_C_COMPILER=gcc \
  -DCMAKE_C_FLAGS="${strict[*]} -I'$jdk/include' -I'$jdk/include/linux'" \
  -DCMAKE_SHARED_LINKER_FLAGS="'$out/fake.o' -Wl,--wrap=ioctl,--wrap=poll,--no-undefined"
cmake --build "$out"
alignments=$(readelf -lW "$out/libkelvmark_usb.so" | awk '$1 == "LOAD" { print $NF }' | sort -u)
[ "$alignments" = 0x4000 ] || { echo "Segments are aligned to $alignments, not 16 KB." >&2; exit 1; }

echo "== FrameStream.kt and YuvPlane.kt on the JVM"
kotlinc -Werror -include-runtime -d "$out/test.jar" $main/java/app/kelvmark/usb/FrameStream.kt \
  modules/kelvmark-video/android/src/main/java/app/kelvmark/video/YuvPlane.kt test/native/*.kt
timeout 120 java -Xcheck:jni -Djava.library.path="$out" -cp "$out/test.jar" app.kelvmark.usb.FrameStreamTestKt
java -cp "$out/test.jar" app.kelvmark.video.YuvPlaneTestKt

echo "== Kotlin lint"
ktlint --relative 'modules/**/src/**/*.kt' 'test/native/*.kt'
