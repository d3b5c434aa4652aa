species:
  - id: 592
    latin: Malacothamnus fasciculatus
    name: Chaparral mallow
    other_names: [Chaparral bush mallow, Mendocino bushmallow]
    synonyms: [Malvastrum fasciculatum]
    states: CA
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 16], spread: 1.1, density: sparse}
    leaf: {type: [palmate-lobed, simple], arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.75, 4.25], outline: [round, ovate], ratio: 1.05, margin: [scalloped, toothed], tip: [round, acute], base: heart, veins: palmate, stalk: 0.4, lobes: [3, 5], lobe_tip: [round, pointed], sinus: 0.25, color: gray-green, underside: [hairy, white-felt]}
    flower: {color: [pink, lavender], type: cup, size_in: 1.1, cluster: spike, petals: 5, eye: yellow, posture: erect}
    fruit: {type: capsule, color: [tan, brown], size_in: 0.2, ratio: 0.7, cluster: spike, details: [calyx, hairy]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Long, fuzzy wands strung with pink cups like small hollyhocks, above gray, maplelike leaves.
      description: A soft-wooded shrub that appears by the thousand after a chaparral fire, from seed that has waited for decades. It spreads by its roots for some years and then fades as the slower shrubs close in again.
      size: Usually 3 to 8 ft tall, occasionally 16 ft.
      leaves: Alternate, ¾ to 4¼ in long, usually with 3 to 5 shallow, scalloped lobes and a feltlike coat. Many drop in late summer.
      flowers: Pale pink to mauve and about 1 in wide, with a knob of golden stamens, in spaced clusters from April to July.
      fruit: A small, dry disk under ¼ in wide that falls apart into about ten wedges.
      bark: Thin, gray-brown and fibrous within.
      twigs: Slender and whiplike, with tawny star-shaped hairs.
      habitat: Burns, road banks and canyon sides in coastal sage scrub and chaparral, mainly in Southern California.
    similar:
      Ribes malvaceum: Has sticky, scented leaves and hanging clusters of small pink flowers in winter.
      Fremontodendron californicum: Its leaves are thicker and untoothed, and its flowers are yellow.
