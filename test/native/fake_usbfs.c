#include "fake_usbfs.h"

#include <assert.h>
#include <errno.h>
#include <limits.h>
#include <linux/usbdevice_fs.h>
#include <stdatomic.h>
#include <string.h>
#include <sys/ioctl.h>
#include <unistd.h>

enum { MOST_SCRIPTED = 1024, MOST_HELD = 256 };

typedef struct {
  int status;
  size_t length;
  uint8_t bytes[FAKE_PACKET_BYTES];
} packet;

fake_behaviour fake;
static packet script[MOST_SCRIPTED];
static int scripted, played, held, submissions;
static struct {
  struct usbdevfs_urb *urb;
  bool discarded;
} requests[MOST_HELD];
static bool unplugged;
static atomic_bool idle;
static double clock_ms;

void fake_reset(void) {
  fake = (fake_behaviour){.most_packets = 128, .most_requests = MOST_HELD, .most_submissions = INT_MAX};
  scripted = played = held = submissions = 0;
  unplugged = false;
  idle = false;
  clock_ms = 0;
}

void fake_packet(int status, const uint8_t *bytes, size_t length) {
  assert(scripted < MOST_SCRIPTED && length <= FAKE_PACKET_BYTES);
  script[scripted] = (packet){.status = status, .length = length};
  memcpy(script[scripted++].bytes, bytes, length);
}

void fake_wait_until_played(void) {
  while (!idle) usleep(100);
}

int fake_requests_held(void) { return held; }

static int submit(struct usbdevfs_urb *urb) {
  assert(urb->endpoint == FAKE_ENDPOINT);
  for (int i = 0; i < held; i++) assert(requests[i].urb != urb);
  if (urb->type == USBDEVFS_URB_TYPE_ISO) {
    assert(urb->flags == USBDEVFS_URB_ISO_ASAP && urb->number_of_packets >= 1);
    assert(urb->buffer_length == urb->number_of_packets * FAKE_PACKET_BYTES);
    for (int k = 0; k < urb->number_of_packets; k++) assert(urb->iso_frame_desc[k].length == FAKE_PACKET_BYTES);
  } else {
    // In a bulk request the packet count doubles as a USB 3 stream ID, which must stay 0.
    assert(urb->type == USBDEVFS_URB_TYPE_BULK && urb->flags == 0 && urb->number_of_packets == 0);
    assert(urb->buffer_length == FAKE_PACKET_BYTES);
  }
  if (unplugged) return ENODEV;
  if (fake.submit_error != 0 && submissions > 0) return fake.submit_error;
  if (urb->number_of_packets > fake.most_packets || held >= fake.most_requests) return ENOMEM;
  if (submissions >= fake.most_submissions) return ENOMEM;
  submissions++;
  requests[held].urb = urb;
  requests[held++].discarded = false;
  return 0;
}

static packet play_into(uint8_t *place) {
  if (played == scripted && fake.after_script == THEN_REPEAT) played = 0;
  const packet next = played < scripted ? script[played++] : (packet){0};
  memset(place, 0xee, FAKE_PACKET_BYTES);
  memcpy(place, next.bytes, next.length);
  return next;
}

static void fill(struct usbdevfs_urb *urb) {
  urb->status = 0;
  if (urb->type == USBDEVFS_URB_TYPE_BULK) {
    const packet next = play_into(urb->buffer);
    urb->status = next.status;
    urb->actual_length = (int)next.length;
  }
  for (int k = 0; k < urb->number_of_packets; k++) {
    const packet next = play_into((uint8_t *)urb->buffer + k * FAKE_PACKET_BYTES);
    urb->iso_frame_desc[k].status = (unsigned)next.status;
    urb->iso_frame_desc[k].actual_length = (unsigned)next.length;
    if (next.status != 0) urb->status = -EXDEV;
  }
}

static int reap(struct usbdevfs_urb **finished) {
  if (held == 0) return unplugged ? ENODEV : EAGAIN;
  struct usbdevfs_urb *urb = requests[0].urb;
  if (requests[0].discarded) {
    urb->status = -ENOENT;
  } else if (fake.interrupted_polls > 0) {
    return EAGAIN;
  } else if (played < scripted || fake.after_script == THEN_REPEAT) {
    fill(urb);
  } else if (fake.after_script == THEN_UNPLUG) {
    unplugged = true;
    urb->status = -ESHUTDOWN;
  } else if (fake.after_script == THEN_STALL) {
    urb->status = -EPIPE;
  } else {
    return EAGAIN;
  }
  memmove(requests, requests + 1, (size_t)--held * sizeof requests[0]);
  *finished = urb;
  return 0;
}

static int discard(struct usbdevfs_urb *urb) {
  for (int i = 0; i < held; i++) {
    if (requests[i].urb != urb) continue;
    requests[i].discarded = true;
    return 0;
  }
  return EINVAL;
}

static int fake_ioctl(int fd, unsigned request, void *argument) {
  if (fd != FAKE_FD) {
    errno = EBADF;
  } else if (request == USBDEVFS_SUBMITURB) {
    errno = submit(argument);
  } else if (request == USBDEVFS_REAPURBNDELAY) {
    errno = reap(argument);
  } else {
    assert(request == USBDEVFS_DISCARDURB);
    errno = discard(argument);
  }
  return errno == 0 ? 0 : -1;
}

static int fake_poll(struct pollfd *device, int timeout_ms) {
  assert(device->fd == FAKE_FD && device->events == POLLOUT && timeout_ms > 0);
  if (fake.interrupted_polls > 0) {
    fake.interrupted_polls--;
    errno = EINTR;
    return -1;
  }
  idle = true;
  usleep(100);
  device->revents = fake.after_script == THEN_HANG_UP ? POLLERR | POLLHUP : 0;
  return device->revents != 0;
}

// Each frame arrives 40 ms after the one before.
static double fake_now_ms(void) { return clock_ms += 40; }

const stream_system fake_system = {fake_ioctl, fake_poll, fake_now_ms};
