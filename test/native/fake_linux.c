// Linked into the JNI library with --wrap, so that FrameStreamTest.kt reads the fake kernel: one frame of
// the bytes 1, 2, 255 and then silence.
#include "fake_usbfs.h"

__attribute__((constructor)) static void script_one_frame(void) {
  fake_reset();
  fake.after_script = THEN_SILENCE;
  fake_packet(0, (const uint8_t[]){2, 0x02, 1, 2, 255}, 5);
}

int __wrap_ioctl(int fd, unsigned long request, void *argument) {
  return fake_system.ioctl(fd, (unsigned)request, argument);
}

int __wrap_poll(struct pollfd *devices, nfds_t count, int timeout_ms) {
  return count == 1 ? fake_system.poll(devices, timeout_ms) : -1;
}
