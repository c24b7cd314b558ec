#include <ApeDecoderModule.h>
#include <ape_decoder_binding.h>

using namespace facebook;

void native_audio_host::installApeDecoder(
    jsi::Runtime &runtime,
    std::shared_ptr<react::CallInvoker> callInvoker) {
  const auto turboModule = std::make_shared<react::ApeDecoderModule>(std::move(callInvoker));
  runtime.global().setProperty(
      runtime, "__apeDecoderModule", jsi::Object::createFromHostObject(runtime, turboModule));
}
