species:
  - id: 608
    latin: Myrica gale
    name: Sweetgale
    other_names: [Sweet gale, Bog myrtle]
    synonyms: [Gale palustris]
    states: CT MA ME MI MN NC NH NJ NY OR PA RI VT WA WI
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [2, 6], spread: 1.5, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [1, 3], outline: [oblanceolate, wedge], ratio: 3.3, margin: [toothed, entire], tip: [round, acute], base: wedge, stalk: 0.05, color: blue-green, underside: [pale, hairy], scent: strong}
    flower: {color: [red-brown, yellow, yellow-green, red], type: catkin, size_in: 0.5, cluster: axil, posture: erect, details: bare-twig}
    fruit: {type: conelet, color: [brown, yellow-green], size_in: 0.4, ratio: 1.5, cluster: axil, posture: erect}
    bark: {type: lenticelled, color: red-brown, twig: dark-brown}
    account:
      look_for: Dull, grayish, sweet-smelling leaves, toothed only at the tip, on a low shrub overhanging northern water.
      description: Canoeists know this plant by the resinous scent that rises when a paddle brushes it. It forms an unbroken fringe around many ponds, often with its stems in the water, and its seeds drift to new shores on tiny corky floats.
      size: Usually 2 to 4 ft tall, at most 6 ft.
      leaves: Alternate and narrowly wedge-shaped, 1 to 3 in long, angled upward and sprinkled with yellow resin dots.
      flowers: Male catkins are ½ in long, yellowish green with shiny brown scales; female ones are small ruby tufts. Both open on bare twigs in April and May.
      fruit: Resinous nutlets packed in conelike spikes under ½ in long, yellow-green and then brown.
      bark: Dark reddish brown, flecked with light pores.
      twigs: Slender and upright, lined in winter with pointed, white-edged buds.
      habitat: Lakeshores, fens, bogs and slow stream margins; also coastal marshes in the Northwest.
    similar:
      Chamaedaphne calyculata: Its scentless, leathery leaves are rusty-scaled beneath and last through winter.
      Morella pensylvanica: Has larger, glossy leaves and waxy gray berries, usually on dry sand.
      Salix pedicellaris: Leaves are untoothed and unscented, and the seeds are cottony.
