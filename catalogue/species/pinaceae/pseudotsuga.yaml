shared:
  plant: {habit: tree, form: pyramidal, details: drooping}
  leaf: {type: flat, arrangement: alternate, persistence: evergreen, underside: pale, details: banded}
  fruit: {type: cone, posture: hanging, details: bracts}
  bark: {type: furrowed, color: dark-brown, twig: red-brown, relief: coarse}
species:
  - id: 699
    latin: Pseudotsuga macrocarpa
    name: Bigcone Douglas-fir
    other_names: [Bigcone spruce]
    states: CA
    frequency: occasional
    plant: {height_ft: [40, 130], spread: 0.6, density: sparse, details: [layered, drooping]}
    leaf: {type: [flat, two-ranked], length_in: [0.8, 1.75], tip: acute, color: blue-green, scent: faint}
    fruit: {color: [brown], size_in: 5.5, ratio: 2.1, scales: thick}
    bark: {inner: red-brown}
    account:
      look_for: A gaunt conifer with very long, level limbs and big cones showing the tips of three-pointed bracts.
      description: Confined to the mountains of southern California, this tree rises in dark groves above chaparral and canyon live oak. It is one of the few conifers that can sprout new foliage along a scorched trunk and limbs after fire.
      size: Usually 40 to 90 ft tall, occasionally 130 ft, with a trunk 2 to 4 ft thick.
      leaves: Flat, pointed, bluish green needles mostly 1 to 1½ in long, with two grayish bands beneath.
      flowers: Pale yellow pollen cones under 1 in long open in early spring.
      fruit: Hanging cones 4 to 7 in long with broad, stiff scales. The bracts reach only a little beyond them.
      bark: Thick and dark reddish brown, in wide, rounded ridges.
      twigs: Slender and dangling, with glossy, sharp brown buds.
      habitat: Steep canyon walls and north-facing slopes, from about 1,000 to 7,500 ft.
    similar:
      Pseudotsuga menziesii: Grows farther north, and its cones are at most 4 in long with far-protruding bracts.
      Abies concolor: Has longer, blunt needles, rounded buds and upright cones.
  - id: 700
    latin: Pseudotsuga menziesii
    name: Douglas-fir
    other_names: [Doug fir, Oregon pine, Douglas spruce]
    synonyms: [Pseudotsuga taxifolia]
    states: AZ CA CO ID MT NM NV OR TX UT WA WY
    frequency: common
    plant: {height_ft: [60, 280], spread: 0.32, bare_trunk: 0.25}
    leaf: {type: [flat, two-ranked], length_in: [0.7, 1.5], tip: [round, acute], color: green, scent: strong}
    fruit: {color: [red-brown, brown], size_in: 3, ratio: 2, scales: thin}
    bark: {inner: cinnamon}
    account:
      look_for: Cones with a three-pointed bract under each scale, like the hind feet and tail of a hiding mouse.
      description: The leading timber tree of the West is not a true fir, since its cones hang down and fall whole. Along the Pacific it ranks among the tallest trees on earth and can live 1,000 years. The Rocky Mountain form is smaller and bluer, with bracts that often bend outward.
      size: Commonly 100 to 250 ft tall near the coast, some 280 ft or more, with trunks 4 to 8 ft thick. Inland trees are mostly 60 to 120 ft.
      leaves: Soft, flat needles ¾ to 1½ in long, on narrowed bases, set all around the twig or sometimes parted into two rows. They have two pale bands beneath and a sweet, resinous smell.
      flowers: Orange-red to yellow pollen cones hang under the shoots from March to June.
      fruit: Reddish brown cones 2 to 4 in long ripen in one season and litter the ground all year.
      bark: Smooth, gray and blistered at first, becoming corky and deeply furrowed, with tan and brown layers inside.
      twigs: Tipped with shiny, sharply pointed red-brown buds.
      habitat: Rain forests to dry rocky slopes, from sea level in the Northwest to about 10,000 ft in the Southwest.
    similar:
      Abies grandis: Has rounded buds, notched needles in flat rows and upright cones.
      Picea engelmannii: Needles are sharp and square, on pegs, and the cones show no bracts.
      Tsuga heterophylla: Has a drooping tip, shorter needles and tiny cones.
