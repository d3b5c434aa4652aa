shared:
  plant: {form: pyramidal}
  leaf: {type: [two-ranked, flat], arrangement: [alternate, opposite], persistence: evergreen, tip: [bristle, acute], color: dark, underside: [pale, green], scent: strong, details: [glossy, banded]}
  fruit: {type: berry, posture: hanging, details: bloom}
species:
  - id: 978
    latin: Torreya californica
    name: California nutmeg
    other_names: [California torreya, Stinking yew]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: tree, height_ft: [15, 80], spread: 0.6}
    leaf: {length_in: [1.2, 3], ratio: 15}
    fruit: {also: nut, color: [green, purple], size_in: 1.3, ratio: 1.45}
    bark: {type: furrowed, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: Flat rows of long, rigid, glossy needles with tips sharp enough to draw blood.
      description: Found only in California, this relative of the yews turns up singly or in small groups in the Coast Ranges and the Sierra Nevada foothills. It resprouts after fire or cutting. The name comes from the look of the seed, and it is unrelated to the tropical nutmeg tree.
      size: Usually 15 to 50 ft tall, reaching 80 ft or so near the coast.
      leaves: Dark green and 1¼ to 3 in long, with two narrow, sunken pale lines beneath and a harsh smell when bruised.
      flowers: Cream-colored pollen cones ⅓ in long form rows under the twigs of male trees in April and May.
      fruit: Like a green olive streaked with purple, 1 to 1½ in long, with one large seed that matures in its second fall.
      bark: Thin and gray-brown, with shallow, narrow ridges.
      twigs: Paired, green turning red-brown, on whorled branches.
      habitat: Shaded canyons, stream banks and sometimes chaparral, up to about 6,500 ft.
    similar:
      Taxus brevifolia: Needles are soft and about 1 in long at most, and the seed sits in a red cup.
      Abies grandis: Needles are blunt or notched at the tip.
  - id: 979
    latin: Torreya taxifolia
    name: Florida torreya
    other_names: [Stinking cedar, Gopherwood, Florida nutmeg]
    states: FL GA
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], height_ft: [3, 40], spread: 0.6, density: sparse}
    leaf: {length_in: [0.6, 1.5], ratio: 10}
    fruit: {also: nut, color: [green, purple], size_in: 1.2, ratio: 1.3}
    bark: {type: fibrous, color: brown, inner: orange, twig: green, relief: fine}
    account:
      look_for: A spindly evergreen with whorled branches and stiff, shiny, needle-sharp leaves in two rows.
      description: Once common in ravines along the Apalachicola River, this tree was struck by a fungal canker in the mid-1900s and is now federally endangered. The several hundred left in the wild are nearly all sprouts that die back before they can reproduce. Torreya State Park protects some of them.
      size: Formerly 40 ft or more, but wild stems today are mostly 3 to 10 ft tall.
      leaves: Flat needles up to 1½ in long, with two grayish lines below and a pungent odor when broken.
      flowers: Pale yellow pollen cones ¼ in long appear in March and April.
      fruit: A single seed in a waxy green to purplish coat, about 1¼ in long, now seen almost only on cultivated trees.
      bark: Brown tinged with orange, shallowly fissured and shreddy.
      twigs: Yellow-green, set in opposite pairs.
      habitat: Shaded limestone bluffs and ravine slopes in the Florida Panhandle and just across the Georgia line.
    similar:
      Taxus floridana: Needles are soft, narrower and almost odorless.
