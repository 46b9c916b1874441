#include <assert.h>
#include <errno.h>
#include <pthread.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#include "fake_usbfs.h"

enum { PARTS = 5, PART_BYTES = 40, FRAME_BYTES = PARTS * PART_BYTES, MARKER_BYTES = 12 };
enum { END_OF_FRAME = 0x02, ERROR = 0x40, END = -1 };

static frame_stream *stream;
static stream_request request;

// Byte `at` of frame `number`, so that any mix-up of frames or places shows.
static uint8_t byte_of(int number, int at) { return (uint8_t)(number * 31 + at); }

static void send_bytes(int status, int header, int flags, int number, int from, int count) {
  uint8_t bytes[FAKE_PACKET_BYTES] = {(uint8_t)header, (uint8_t)(flags | (number & 1))};
  for (int i = 0; i < count; i++) bytes[header + i] = byte_of(number, from + i);
  fake_packet(status, bytes, (size_t)(header + count));
}

static void send_part(int status, int flags, int number, int part) {
  const int header = request.bulk ? 0 : part % 2 ? 12 : 2;
  send_bytes(status, header, flags, number, part * PART_BYTES, PART_BYTES);
}

static void send_parts(int number, int from, int to) {
  for (int part = from; part < to; part++) send_part(0, part == PARTS - 1 ? END_OF_FRAME : 0, number, part);
  if (request.bulk && to == PARTS) send_bytes(0, 0, 0, number, FRAME_BYTES, MARKER_BYTES);
}

static void send_frames(int first, int last) {
  for (int number = first; number <= last; number++) send_parts(number, 0, PARTS);
}

static void use_bulk(void) {
  request.bulk = true;
  request.max_frame_bytes += MARKER_BYTES;
}

static void start(void) { assert(frame_stream_start(&fake_system, request, &stream) == 0); }

static void expect_content(stream_frame frame, int number) {
  assert(frame.length == (size_t)request.max_frame_bytes);
  for (int at = 0; at < request.max_frame_bytes; at++) assert(frame.bytes[at] == byte_of(number, at));
}

static stream_frame next_frame(void) {
  stream_frame frame;
  assert(frame_stream_next(stream, &frame) == 0);
  return frame;
}

static void expect_end(int error) {
  stream_frame frame;
  assert(frame_stream_next(stream, &frame) == error);
  assert(fake_requests_held() == 0);
}

// Plays the script up to the unplugging, and expects these frames and no others.
#define EXPECT_ONLY(...) expect_only((const int[]){__VA_ARGS__, END})
static void expect_only(const int *numbers) {
  start();
  while (*numbers != END) expect_content(next_frame(), *numbers++);
  expect_end(ENODEV);
}

static void expect_in_summary(const char *part) {
  char text[160];
  frame_stream_summary(stream, text, sizeof text);
  assert(strstr(text, part));
}

static void frames_arrive_whole_and_in_order(void) {
  send_frames(1, 4);
  EXPECT_ONLY(1, 2, 3, 4);
}

static void empty_and_header_only_packets_change_nothing(void) {
  send_parts(1, 0, 2);
  send_bytes(0, 0, 0, 1, 0, 0);
  send_bytes(0, 12, 0, 1, 0, 0);
  send_parts(1, 2, PARTS);
  send_bytes(0, 12, END_OF_FRAME, 1, 0, 0);
  send_frames(2, 2);
  EXPECT_ONLY(1, 2);
}

static void the_toggle_alone_ends_a_frame(void) {
  for (int part = 0; part < PARTS; part++) send_part(0, 0, 1, part);
  send_frames(2, 2);
  EXPECT_ONLY(1, 2);
}

static void the_end_flag_alone_ends_a_frame(void) {
  send_frames(1, 1);
  send_frames(3, 3);
  EXPECT_ONLY(1, 3);
}

static void a_lost_packet_costs_one_frame(void) {
  send_parts(1, 0, 2);
  send_part(-EXDEV, 0, 1, 2);
  send_parts(1, 3, PARTS);
  send_frames(2, 2);
  EXPECT_ONLY(2);
  expect_in_summary("(1 bad), 1 frames (0 unread), 1 damaged");
}

static void a_lost_last_packet_does_not_cost_the_next_frame(void) {
  send_parts(1, 0, PARTS - 1);
  send_part(-EPROTO, END_OF_FRAME, 1, PARTS - 1);
  send_frames(2, 2);
  EXPECT_ONLY(2);
}

static void a_lost_packet_between_frames_costs_none(void) {
  send_frames(1, 1);
  send_bytes(-EXDEV, 0, 0, 1, 0, 0);
  send_frames(3, 3);
  EXPECT_ONLY(1, 3);
}

static void halves_of_two_frames_are_not_joined_across_a_loss(void) {
  send_parts(1, 0, 2);
  send_bytes(-EXDEV, 0, 0, 1, 0, 0);
  send_parts(3, 2, PARTS);
  send_frames(4, 4);
  EXPECT_ONLY(4);
}

static void the_error_flag_costs_one_frame(void) {
  send_part(0, ERROR, 1, 0);
  send_parts(1, 1, PARTS);
  send_frames(2, 2);
  EXPECT_ONLY(2);
}

static void a_header_longer_than_its_packet_costs_one_frame(void) {
  send_parts(1, 0, 2);
  fake_packet(0, (const uint8_t[]){200, 1, 0}, 3);
  send_parts(1, 2, PARTS);
  send_frames(2, 2);
  EXPECT_ONLY(2);
}

static void an_oversized_frame_is_dropped(void) {
  send_parts(1, 0, 3);
  send_frames(1, 2);
  EXPECT_ONLY(2);
}

static void random_packets_stay_inside_the_buffers(void) {
  srand(5830);
  for (int i = 0; i < 1000; i++) {
    uint8_t bytes[FAKE_PACKET_BYTES] = {(uint8_t)(rand() % 70), (uint8_t)(rand() % 16 ? 0 : rand())};
    fake_packet(0, bytes, (size_t)(rand() % (FAKE_PACKET_BYTES + 1)));
  }
  send_frames(1, 2);
  start();
  stream_frame frame = {0};
  while (frame_stream_next(stream, &frame) == 0) assert(frame.length <= FRAME_BYTES);
  expect_content(frame, 2);
}

static void bulk_reads_are_joined_up_to_the_end_marker(void) {
  use_bulk();
  frames_arrive_whole_and_in_order();
}

static void a_failed_bulk_read_costs_one_frame(void) {
  use_bulk();
  a_lost_packet_costs_one_frame();
}

static void an_oversized_bulk_frame_is_dropped(void) {
  use_bulk();
  an_oversized_frame_is_dropped();
}

static void a_stalled_endpoint_ends_the_stream(void) {
  use_bulk();
  fake.after_script = THEN_STALL;
  start();
  expect_end(EPIPE);
}

static void a_slow_reader_gets_the_newest_eight_with_their_arrival_times(void) {
  fake.after_script = THEN_SILENCE;
  send_frames(1, 30);
  start();
  fake_wait_until_played();
  for (int number = 23; number <= 30; number++) {
    const stream_frame frame = next_frame();
    expect_content(frame, number);
    assert(frame.arrival_ms == number * 40);
  }
  expect_in_summary("30 frames (22 unread)");
}

static void enomem_makes_requests_smaller(void) {
  fake.most_packets = 3;
  frames_arrive_whole_and_in_order();
}

static void enomem_makes_requests_fewer(void) {
  fake.most_requests = 5;
  frames_arrive_whole_and_in_order();
}

static void enomem_with_room_for_one_request_fails_the_start(void) {
  fake.most_requests = 1;
  assert(frame_stream_start(&fake_system, request, &stream) == ENOMEM);
}

static void enomem_that_lasts_ends_the_stream(void) {
  fake.after_script = THEN_REPEAT;
  fake.most_submissions = 100;
  send_bytes(0, 12, 0, 1, 0, 0);
  start();
  expect_end(ENOMEM);
}

static void a_full_bus_fails_the_start(void) {
  fake.submit_error = ENOSPC;
  assert(frame_stream_start(&fake_system, request, &stream) == ENOSPC);
}

static void absurd_sizes_are_refused(void) {
  request.max_frame_bytes = 1 << 30;
  assert(frame_stream_start(&fake_system, request, &stream) == EINVAL);
  request.max_frame_bytes = FRAME_BYTES;
  request.packet_bytes = -1;
  assert(frame_stream_start(&fake_system, request, &stream) == EINVAL);
}

static void a_signal_does_not_end_the_stream(void) {
  fake.interrupted_polls = 3;
  frames_arrive_whole_and_in_order();
}

static void unplugging_keeps_whole_frames_and_drops_the_torn_one(void) {
  send_frames(1, 2);
  send_parts(3, 0, 3);
  EXPECT_ONLY(1, 2);
  expect_end(ENODEV);
}

static void unplugging_is_noticed_while_waiting(void) {
  fake.after_script = THEN_HANG_UP;
  frames_arrive_whole_and_in_order();
}

static void *read_until_stopped(void *unused) {
  stream_frame frame;
  while (frame_stream_next(stream, &frame) == 0) expect_content(frame, frame.bytes[0] / 31);
  expect_end(ECANCELED);
  return unused;
}

static void stop_under_a_reader(void) {
  pthread_t reader;
  assert(pthread_create(&reader, NULL, read_until_stopped, NULL) == 0);
  poll(NULL, 0, 2);
  frame_stream_stop(stream);
  pthread_join(reader, NULL);
  frame_stream_free(stream);
  stream = NULL;
}

static void stopping_wakes_a_waiting_reader(void) {
  fake.after_script = THEN_SILENCE;
  start();
  stop_under_a_reader();
}

static void stopping_while_streaming_thirty_times_leaves_nothing_behind(void) {
  fake.after_script = THEN_REPEAT;
  // Each frame fills one request, so a new stream never starts in the middle of one.
  for (int number = 1; number <= 7; number++) {
    send_frames(number, number);
    for (int idle = PARTS; idle < 8; idle++) send_bytes(0, 0, 0, number, 0, 0);
  }
  for (int round = 0; round < 30; round++) {
    start();
    next_frame();
    stop_under_a_reader();
  }
}

#define RUN(test) run(#test, test)
static void run(const char *name, void (*test)(void)) {
  fprintf(stderr, "%s\n", name);
  fake_reset();
  request = (stream_request){FAKE_FD, false, FAKE_ENDPOINT, FAKE_PACKET_BYTES, FRAME_BYTES};
  test();
  if (stream) {
    frame_stream_stop(stream);
    frame_stream_free(stream);
    stream = NULL;
  }
  assert(fake_requests_held() == 0);
}

int main(void) {
  RUN(frames_arrive_whole_and_in_order);
  RUN(empty_and_header_only_packets_change_nothing);
  RUN(the_toggle_alone_ends_a_frame);
  RUN(the_end_flag_alone_ends_a_frame);
  RUN(a_lost_packet_costs_one_frame);
  RUN(a_lost_last_packet_does_not_cost_the_next_frame);
  RUN(a_lost_packet_between_frames_costs_none);
  RUN(halves_of_two_frames_are_not_joined_across_a_loss);
  RUN(the_error_flag_costs_one_frame);
  RUN(a_header_longer_than_its_packet_costs_one_frame);
  RUN(an_oversized_frame_is_dropped);
  RUN(random_packets_stay_inside_the_buffers);
  RUN(bulk_reads_are_joined_up_to_the_end_marker);
  RUN(a_failed_bulk_read_costs_one_frame);
  RUN(an_oversized_bulk_frame_is_dropped);
  RUN(a_stalled_endpoint_ends_the_stream);
  RUN(a_slow_reader_gets_the_newest_eight_with_their_arrival_times);
  RUN(enomem_makes_requests_smaller);
  RUN(enomem_makes_requests_fewer);
  RUN(enomem_with_room_for_one_request_fails_the_start);
  RUN(enomem_that_lasts_ends_the_stream);
  RUN(a_full_bus_fails_the_start);
  RUN(absurd_sizes_are_refused);
  RUN(a_signal_does_not_end_the_stream);
  RUN(unplugging_keeps_whole_frames_and_drops_the_torn_one);
  RUN(unplugging_is_noticed_while_waiting);
  RUN(stopping_wakes_a_waiting_reader);
  RUN(stopping_while_streaming_thirty_times_leaves_nothing_behind);
  return 0;
}
