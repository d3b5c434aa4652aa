species:
  - id: 110
    latin: Peucephyllum schottii
    name: Pygmy cedar
    other_names: [Desert fir, Schott's pygmycedar]
    states: AZ CA NV UT
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 10], spread: 1, density: dense, details: crooked}
    leaf: {type: [heath, simple], arrangement: alternate, persistence: evergreen, length_in: [0.2, 1], outline: linear, ratio: 12, margin: entire, tip: [round, acute], veins: faint, stalk: 0, color: green, underside: green, scent: strong, details: [glossy, clustered]}
    flower: {color: yellow, type: brush, size_in: 0.5}
    fruit: {type: tuft, color: [tan, white], size_in: 0.35}
    bark: {color: gray, type: fibrous, twig: tan}
    account:
      look_for: What seems a small, vivid green conifer on a barren desert cliff, but with yellow flower heads.
      description: Despite its names and its balsam scent, this shrub belongs to the sunflower family. It roots in rock cracks in some of the hottest canyons on the continent, including those of Death Valley, and stays green all year.
      size: Usually 3 to 6 ft tall, occasionally a 10 ft tree with a short, twisted trunk.
      leaves: Alternate, blunt needles ¼ to 1 in long, crowded toward the twig ends, varnished and pitted with glands.
      flowers: Single rayless heads about ½ in long, pale yellow and sometimes purple-tipped, from December to June.
      fruit: Blackish, hairy seeds beneath straw-colored bristles.
      bark: Gray, splitting into stringy ridges.
      twigs: Resinous and leafy at the tips, bare and pale below.
      habitat: Canyon walls, lava, boulder slopes and wash edges below about 4,600 ft.
    similar:
      Ericameria laricifolia: Smaller, with clustered heads in fall, and usually at higher elevations.
      Juniperus californica: Has scalelike leaves and berrylike cones.
      Larrea tridentata: More open and olive-colored, with paired two-parted leaves.
