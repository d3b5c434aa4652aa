species:
  - id: 106
    latin: Hazardia squarrosa
    name: Sawtooth goldenbush
    synonyms: [Haplopappus squarrosus]
    states: CA
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 7], spread: 1.1}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.6, 2], outline: [oblong, obovate], ratio: 2, margin: [toothed, spiny], tip: [round, acute], base: eared, stalk: 0, color: green, underside: [green, hairy], scent: faint}
    flower: {color: yellow, type: brush, size_in: 0.55, cluster: raceme, posture: erect}
    fruit: {type: tuft, color: [tan, red-brown, white], size_in: 0.45, cluster: raceme}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Stiff, prickly-toothed, stalkless leaves that clasp the stem, below narrow yellow heads with bristly bracts.
      description: A scratchy trailside shrub of the coastal hills, blooming at the driest time of year when most of its neighbors are dormant. The tips of its flower bracts curl outward, so each bud looks like a tiny green pine cone. It sprouts readily after fire.
      size: Usually 1 to 4 ft tall, occasionally 7 ft.
      leaves: Alternate, leathery and resinous, up to 2 in long, oblong and sharply saw-edged all the way around.
      flowers: Rayless heads about ½ in long, sometimes tinged red, along the upper stems from July to October.
      fruit: Slender seeds with a brush of tawny or reddish bristles.
      bark: Gray-brown and slightly flaky at the base.
      twigs: Rigid and leafy, often hairy near the tips.
      habitat: Coastal sage scrub, chaparral openings and grassy slopes below about 4,500 ft.
    similar:
      Isocoma menziesii: Leaves are softer and taper to the base, and the heads form rounded clusters.
      Baccharis pilularis: Has a few blunt teeth on each leaf and whitish flowers.
