// Runs jni_bridge.cpp on a desktop JVM, through Java equivalents of the classes in NativeEngine.kt.
package com.stowline.packingengine;

import java.util.Arrays;

public class JniBridgeCheck {
  // Default options, no items and no vehicles.
  private static final double[] EMPTY_REQUEST = {0, 80, 600, -1, -1, 0, 0};
  private static final double[] EMPTY_PLAN_RESPONSE = {0, 0};
  private static final double[] CANCELLED_RESPONSE = {1};
  private static final double ERROR_TAG = 2;

  private static final NativeEngine engine = new NativeEngine();

  public static void main(String[] arguments) {
    System.loadLibrary("stowline_jni");
    checkPlanIsReturned();
    checkProgressReachesListener();
    checkInvalidRequestGivesError();
    checkJobIsCancelledBeforeItStarts();
    checkCancelAffectsOneJob();
    checkAllJobsAreCancelled();
  }

  private static void checkPlanIsReturned() {
    expectResponse(engine.createJob(), EMPTY_PLAN_RESPONSE);
  }

  private static void checkProgressReachesListener() {
    ProgressListener listener = new ProgressListener();
    engine.calculate(engine.createJob(), EMPTY_REQUEST, listener);
    if (listener.callCount == 0) throw new AssertionError("onProgress was not called");
  }

  private static void checkInvalidRequestGivesError() {
    double tag = engine.calculate(engine.createJob(), new double[0], new ProgressListener())[0];
    if (tag != ERROR_TAG) throw new AssertionError("tag=" + tag + ", expected " + ERROR_TAG);
  }

  private static void checkJobIsCancelledBeforeItStarts() {
    int jobId = engine.createJob();
    engine.cancelJob(jobId);
    expectResponse(jobId, CANCELLED_RESPONSE);
  }

  private static void checkCancelAffectsOneJob() {
    int jobId = engine.createJob();
    engine.cancelJob(engine.createJob());
    expectResponse(jobId, EMPTY_PLAN_RESPONSE);
  }

  private static void checkAllJobsAreCancelled() {
    int jobId = engine.createJob();
    engine.cancelAllJobs();
    expectResponse(jobId, CANCELLED_RESPONSE);
  }

  private static void expectResponse(int jobId, double[] expected) {
    double[] response = engine.calculate(jobId, EMPTY_REQUEST, new ProgressListener());
    if (Arrays.equals(response, expected)) return;
    throw new AssertionError(
        "response=" + Arrays.toString(response) + ", expected " + Arrays.toString(expected));
  }
}

class ProgressListener {
  int callCount;

  void onProgress(double progressRatio) {
    callCount++;
  }
}

class NativeEngine {
  native int createJob();

  native double[] calculate(int jobId, double[] request, ProgressListener progressListener);

  native void cancelJob(int jobId);

  native void cancelAllJobs();
}
