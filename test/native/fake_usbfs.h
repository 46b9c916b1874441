// A kernel for frame_stream.c that plays back a script of packets, and aborts when usbfs is misused.
#ifndef FAKE_USBFS_H
#define FAKE_USBFS_H

#include "frame_stream.h"

enum { FAKE_FD = 9000, FAKE_ENDPOINT = 0x81, FAKE_PACKET_BYTES = 64 };

// Set these before the stream starts.
typedef struct {
  enum { THEN_UNPLUG, THEN_HANG_UP, THEN_STALL, THEN_SILENCE, THEN_REPEAT } after_script;
  // Beyond these, a submission fails with ENOMEM.
  int most_packets, most_requests, most_submissions;
  // Every submission after the first fails with this.
  int submit_error;
  int interrupted_polls;
} fake_behaviour;

extern fake_behaviour fake;
extern const stream_system fake_system;

void fake_reset(void);
// A packet whose status is not 0 keeps its bytes, as a real one may.
void fake_packet(int status, const uint8_t *bytes, size_t length);
void fake_wait_until_played(void);
int fake_requests_held(void);

#endif
