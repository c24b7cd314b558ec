#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>

#include <memory>

namespace native_audio_host {

// Defines the `__apeDecoderModule` global, which the host's TurboModuleRegistry returns.
void installApeDecoder(
    facebook::jsi::Runtime &runtime,
    std::shared_ptr<facebook::react::CallInvoker> callInvoker);

} // namespace native_audio_host
