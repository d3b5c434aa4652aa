shared:
  leaf: {arrangement: alternate, persistence: evergreen, outline: [round, ovate], margin: [entire, wavy], veins: palmate, lobe_tip: round, underside: [rusty, white-felt, hairy]}
  fruit: {type: capsule, color: [brown, tan], ratio: 1.5, parts: 5, details: [hairy, beaked, calyx]}
species:
  - id: 590
    latin: Fremontodendron californicum
    name: California flannelbush
    other_names: [Flannelbush, California fremontia]
    synonyms: [Fremontia californica]
    states: AZ CA
    frequency: occasional
    caution:
      touch: Tiny star-shaped hairs on the leaves and capsules rub off and irritate the skin and eyes.
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 20], spread: 1.2}
    leaf: {type: [palmate-lobed, simple], length_in: [0.5, 2.5], ratio: 1.1, tip: round, base: flat, stalk: 0.5, lobes: [3, 5], sinus: 0.35, color: dark}
    flower: {color: yellow, type: saucer, size_in: 2, cluster: axil, petals: 5}
    fruit: {size_in: 1.1}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Long branches lined with waxy yellow saucers and small, felted leaves shaped like tiny fig leaves.
      description: A rangy, fast-growing evergreen that opens nearly all its flowers at once, gilding whole mountainsides for a few weeks. It is most plentiful in the years after a fire, returning from both seed and root.
      size: From 6 to 20 ft tall and often wider.
      leaves: Alternate, thick and ½ to 2½ in long, usually three-lobed, dull green above and matted with white or tawny hairs below.
      flowers: About 1½ to 2½ in wide, on short spurs from April to June. The five showy parts are sepals.
      fruit: A pointed, golden-bristled capsule about 1 in long, with dull brown seeds.
      bark: Gray-brown and fissured on old trunks.
      twigs: Tough and flexible, coated in rusty scurf when young.
      habitat: Dry, rocky slopes in chaparral and oak or pine woodland, to about 7,000 ft.
    similar:
      Fremontodendron mexicanum: Has larger, five-lobed leaves with heart-shaped bases, and orange-tinged flowers.
      Dendromecon rigida: Has smooth, willowlike leaves and four yellow petals.
  - id: 591
    latin: Fremontodendron mexicanum
    name: Mexican flannelbush
    other_names: [Mexican fremontia, Southern flannelbush]
    synonyms: [Fremontia mexicana]
    states: CA
    frequency: scarce
    rare: true
    caution:
      touch: The bristly fuzz on its foliage and fruit causes itching and can hurt the eyes.
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.8}
    leaf: {type: palmate-lobed, length_in: [1, 3], ratio: 1, base: heart, stalk: 0.7, lobes: [3, 7], sinus: 0.4, color: dark}
    flower: {color: [yellow, orange], type: saucer, size_in: 2.8, petals: 5}
    fruit: {size_in: 1.4, seed_color: black}
    bark: {type: furrowed, color: dark-gray, twig: tan, relief: fine}
    account:
      look_for: Large orange-yellow bowls half hidden among thick, lobed leaves with heart-shaped bases.
      description: A federally endangered shrub whose wild home in this country is a few canyons on Otay Mountain, by the Mexican border. It and its hybrids are widely planted, so plants seen elsewhere in California came from gardens.
      size: Erect and treelike, 6 to 20 ft tall.
      leaves: Alternate, 1 to 3 in long, usually five-lobed, with 5 to 7 veins fanning from the stalk and tawny felt beneath.
      flowers: Up to 3 in or more across, reddish at the base outside, opening a few at a time along the main shoots from March to June.
      fruit: A bristly, cone-shaped capsule nearly 1½ in long, holding shiny black seeds.
      bark: Dark gray, cracking with age.
      twigs: Stout and thickly covered in yellowish star-shaped hairs.
      habitat: Canyon bottoms in chaparral and Tecate cypress groves of San Diego County.
    similar:
      Fremontodendron californicum: Has smaller, mostly three-lobed leaves and clear yellow flowers that open all together.
