species:
  - id: 53
    latin: Coccothrinax argentata
    name: Florida silver palm
    other_names: [Silver palm, Silver thatch palm]
    synonyms: [Coccothrinax garberi]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: palm, height_ft: [3, 30], spread: 0.45, bare_trunk: 0.6, stems: 1, density: sparse}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [15, 36], stalk: 1.1, sinus: 0.85, color: dark, underside: [white-felt, pale], details: [glossy, drooping]}
    flower: {color: [white, cream, yellow], type: star, size_in: 0.15, cluster: panicle, posture: hanging}
    fruit: {type: berry, color: [black, purple], size_in: 0.4, ratio: 1, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: gray, relief: fine}
    account:
      look_for: A small palm whose deeply cut, drooping fans are glossy dark green above and bright silver beneath.
      description: This very slow-growing palm flashes like metal whenever wind turns its leaves. In the pinelands around Miami it often stays waist-high for decades. The tallest grow in the lower Keys, where Key deer feed on the fruit.
      size: From 3 to 20 ft tall, rarely 30 ft, with one trunk up to 6 in thick.
      leaves: Round fans about 2 ft across, sometimes 3 ft, divided almost to the center into limp, ribbonlike segments.
      flowers: Small, ivory to pale yellow and fragrant, in short branched clusters tucked among the leaves, mainly in spring and summer.
      fruit: Purple ripening to black, round and a little under ½ in wide, with one deeply furrowed seed.
      bark: Smooth and gray below, wrapped near the crown in fibers woven like burlap.
      twigs: The thin, unarmed leafstalks are not split where they join the branchless trunk.
      habitat: Pine rocklands, coastal dunes and open hammock edges on limestone in southeastern Florida and the Keys.
    similar:
      Leucothrinax morrisii: Leafstalks split at the base, and white fruit hangs on long stalks.
      Serenoa repens: Fans are stiff and alike on both sides, on saw-toothed stalks.
