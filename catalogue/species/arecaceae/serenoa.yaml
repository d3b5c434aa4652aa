species:
  - id: 62
    latin: Serenoa repens
    name: Saw palmetto
    synonyms: [Serenoa serrulata]
    states: AL FL GA LA MS SC
    frequency: common
    plant: {habit: [shrub, tree], form: palmetto, height_ft: [2, 25], spread: 1.8, stems: 4, density: dense, thorns: sometimes}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [18, 36], stalk: 1.4, sinus: 0.75, color: green, underside: [green, pale], details: spiny-stalk}
    flower: {color: [cream, white], type: star, size_in: 0.2, cluster: panicle, petals: 3}
    fruit: {type: berry, color: [black, blue, orange, yellow], size_in: 0.8, ratio: 1.5, cluster: panicle}
    bark: {type: thatched, color: brown, inner: red-brown}
    account:
      look_for: Thickets of stiff, round fans on thin stalks edged with small sharp teeth like a saw blade.
      description: This sprawling palm carpets the pine flatwoods of Florida and the neighboring coasts. Its stems creep, fork and root as they go, so one plant can spread widely and live for many centuries. It burns fiercely and resprouts at once.
      size: Normally 2 to 7 ft tall. In shade a stem may rise like a small tree to 25 ft.
      leaves: Fans 1½ to 3 ft across, deeply cut and without a midrib. Most are green or yellow-green, but a waxy silver-blue form grows along the Atlantic shore.
      flowers: Cream-colored and heavily scented, in branched plumes shorter than the leaves, from March to July.
      fruit: Olive-shaped, up to 1 in long and rank-smelling, turning from yellow-orange to blue-black in early fall.
      bark: Rough with brown fibers and leaf stubs, often charred.
      twigs: No true twigs, only reclining stems about 6 in thick.
      habitat: Pine flatwoods, dry prairies, scrub, dunes and maritime forest on sandy soil.
    similar:
      Sabal minor: Leafstalks are smooth, and the flower stalk rises above the leaves.
      Sabal etonia: Smooth leafstalks run into an arched blade that is hung with threads.
