shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, base: wedge, veins: looping, stalk: 0.05}
  fruit: {type: berry, color: [yellow-green, green, brown], details: lopsided}
species:
  - id: 32
    latin: Asimina parviflora
    name: Smallflower pawpaw
    other_names: [Dwarf pawpaw, Small-fruited pawpaw]
    states: AL AR FL GA LA MS NC SC TX VA
    frequency: occasional
    caution:
      poison: As in the common pawpaw, the seeds and bark are poisonous.
    plant: {habit: [shrub, tree], form: upright, height_ft: [2, 20], spread: 0.7, stems: 2, density: sparse}
    leaf: {length_in: [2.5, 7], outline: [obovate, oblanceolate], ratio: 2.1, tip: [acute, taper], color: green, underside: [rusty, hairy, green], autumn: yellow, scent: strong}
    flower: {color: [wine, brown, purple], type: bell, size_in: 0.5, cluster: axil, petals: 6, details: bare-twig}
    fruit: {size_in: 1.8, ratio: 1.6, count: 2}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: A pawpaw in miniature, with rusty twigs and nearly stalkless maroon flowers no wider than a fingernail.
      description: An open understory shrub of the Deep South that usually grows singly instead of in patches. It takes drier, sandier ground than the common pawpaw, and zebra swallowtails lay their eggs on its new leaves.
      size: Mostly 2 to 8 ft tall, rarely a thin tree of 20 ft.
      leaves: Alternate, 2½ to 7 in long, widest near the short-pointed tip, with reddish hairs on the veins below and a green-pepper odor.
      flowers: Fleshy, brownish purple and about ½ in wide, on last year's wood from February to April.
      fruit: Lumpy, greenish yellow and 1 to 2½ in long, maturing in summer.
      bark: Smooth and grayish brown with pale specks.
      twigs: Coated in rust-colored down, as are the scaleless buds.
      habitat: Sandy woods, hammocks and ravine slopes of the Coastal Plain and Piedmont.
    similar:
      Asimina triloba: A colony-forming tree with leaves up to a foot long and larger, clearly stalked flowers.
      Nyssa sylvatica: Saplings have scentless leaves and smooth, scaly buds.
  - id: 33
    latin: Asimina reticulata
    name: Netted pawpaw
    other_names: [Flatwoods pawpaw]
    synonyms: [Pityothamnus reticulatus]
    states: FL GA
    frequency: common
    caution:
      poison: The seeds and foliage are toxic, like those of other pawpaws.
    plant: {habit: shrub, form: upright, height_ft: [1.5, 5], spread: 0.9, density: sparse}
    leaf: {length_in: [2, 3.5], outline: [oblong, elliptic, oblanceolate], ratio: 3, tip: [round, acute], color: blue-green, underside: [pale, rusty], scent: faint, details: rolled}
    flower: {color: [white, cream], type: bell, size_in: 2, cluster: axil, petals: 6, eye: wine, posture: hanging, details: bare-twig}
    fruit: {size_in: 2, ratio: 2, count: 3}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Floppy cream-white flowers dangling from bare, waist-high stems among saw palmettos.
      description: The usual pawpaw of peninsular Florida's pinelands. A deep, thick root lets it spring back from fire, and it blooms most heavily in the first years after a burn.
      size: A stiffly branched shrub 1½ to 5 ft tall.
      leaves: Alternate, leathery and oblong, 2 to 3½ in long, with slightly rolled edges. The pale underside shows a raised net of brownish veins.
      flowers: Fragrant and about 2 in long, with three large outer petals and three small inner ones blotched purple, from January to April.
      fruit: Yellow-green, bulging and 1½ to 3 in long, soon carried off by tortoises and raccoons.
      bark: Gray-brown, with raised pale pores.
      twigs: Reddish or tan, covered in orange hairs when new.
      habitat: Pine flatwoods, coastal scrub and sandy pastures.
    similar:
      Asimina parviflora: A taller woodland shrub with thin, broad leaves and tiny maroon flowers.
      Geobalanus oblongifolius: Ankle-high and evergreen, with glossy leaves and clusters of minute flowers.
  - id: 34
    latin: Asimina triloba
    name: Pawpaw
    other_names: [Common pawpaw, Papaw]
    states: AL AR DC DE FL GA IA IL IN KS KY LA MD MI MO MS NC NE NJ NY OH OK PA SC TN TX VA WI WV
    frequency: common
    caution:
      poison: The seeds, leaves and bark are poisonous.
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 40], spread: 0.65}
    leaf: {length_in: [6, 12], outline: [obovate, oblanceolate], ratio: 2.6, tip: [taper, acute], color: green, underside: [green, pale, rusty], autumn: yellow, scent: strong, details: drooping}
    flower: {color: [wine, purple, brown], type: bell, size_in: 1.5, cluster: axil, petals: 6, posture: hanging, details: bare-twig}
    fruit: {size_in: 4, ratio: 2, count: 2, posture: hanging}
    bark: {type: smooth, color: gray-brown, twig: brown}
    account:
      look_for: Very large, drooping, smooth-edged leaves, widest near the tip, on slim trunks growing in a patch.
      description: A tropical-looking understory tree and the northernmost member of its family. Root suckers build groves that may be a single plant. Deer leave it alone, so it is spreading in many heavily browsed forests, and zebra swallowtail caterpillars feed on the foliage.
      size: Usually 10 to 30 ft tall, up to 40 ft, with a trunk seldom over 1 ft thick.
      leaves: Alternate, thin and 6 to 12 in long, narrowing gradually to a short stalk. They smell like green pepper or motor oil and turn clear yellow. Rusty down coats the undersides as they unfold.
      flowers: Nodding, veiny bells about 1½ in wide with six petals, changing from green to maroon in April and May. They open just before or with the leaves.
      fruit: Oblong, heavy and 2 to 6 in long, yellow-green and then blackening in September, with several big brown seeds.
      bark: Thin, smooth and gray-brown, with pale blotches and small warts.
      twigs: Brown, ending in a flat, dark, velvety bud like an artist's paintbrush. Flower buds are round.
      habitat: Floodplains, ravines and rich lower slopes, in shade.
    similar:
      Magnolia tripetala: Its still larger leaves are clustered like umbrellas, and the long end bud is hairless.
      Magnolia acuminata: Leaves are widest near the middle, and the buds are silvery.
      Lindera benzoin: Leaves are half as long and lemony, with small red berries.
