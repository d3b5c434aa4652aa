species:
  - id: 64
    latin: Washingtonia filifera
    name: California fan palm
    other_names: [Desert fan palm, California washingtonia, Petticoat palm]
    states: AZ CA
    frequency: scarce
    plant: {habit: tree, form: palm, height_ft: [30, 75], spread: 0.32, bare_trunk: 0.7, stems: 1, thorns: sometimes, details: [skirt, massive]}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [36, 72], stalk: 1, sinus: 0.55, color: gray-green, underside: green, details: [spiny-stalk, threads]}
    flower: {color: [white, cream], type: star, size_in: 0.35, cluster: panicle, petals: 3, posture: hanging}
    fruit: {type: berry, color: [black, brown], size_in: 0.35, ratio: 1.3, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: gray-brown}
    account:
      look_for: A massive desert palm with thready gray-green fans above a thick skirt of dead leaves.
      description: The only palm native to the far West marks places where water reaches the desert surface, often along faults. Unless it burns or is trimmed, the thatch can clothe the trunk to the ground, sheltering bats and owls. Hooded orioles weave their nests from the leaf threads.
      size: Usually 30 to 50 ft tall, sometimes 75 ft, with a trunk 2 to 3 ft thick.
      leaves: Pleated fans 3 to 6 ft across, split about halfway, with curling white fibers between the segments.
      flowers: Small and whitish, on arching stalks up to 12 ft long that swing out past the crown in May and June.
      fruit: Oval, black and about ⅓ in long, dangling in heavy clusters in fall. Coyotes carry the seeds between oases.
      bark: Gray-brown, with faint rings and fine vertical cracks, and frequently blackened by fire.
      twigs: Unbranched. The long green leafstalks are edged with hooked spines, at least near the base.
      habitat: Springs, seeps and canyon streams below about 3,500 ft, as at Palm Springs, Anza-Borrego and Arizona's Kofa Mountains.
