species:
  - id: 209
    latin: Callitropsis nootkatensis
    name: Alaska yellow-cedar
    other_names: [Alaska cedar, Yellow cedar, Nootka cypress]
    synonyms: [Chamaecyparis nootkatensis, Cupressus nootkatensis, Xanthocyparis nootkatensis]
    states: CA OR WA
    frequency: occasional
    plant: {habit: [tree, shrub], form: pyramidal, height_ft: [20, 130], spread: 0.4, details: drooping}
    leaf: {type: spray, arrangement: opposite, persistence: evergreen, length_in: [0.06, 0.2], color: blue-green, underside: green, scent: strong, details: drooping}
    fruit: {type: globe-cone, also: fleshy, color: [red-brown, green], size_in: 0.4, ratio: 1, parts: 4, details: [horned, bloom]}
    bark: {type: shaggy, color: gray, inner: cinnamon, twig: red-brown}
    account:
      look_for: A wilted-looking mountain conifer with flat sprays hanging straight down from its limbs, and shaggy gray bark.
      description: Limp branches let this tree shed heavy snow and survive in avalanche tracks. It grows very slowly and can live well over 1,000 years. The sulfur-yellow wood resists decay so well that dead trees stand for most of a century.
      size: Usually 50 to 100 ft tall, sometimes 130 ft, but a sprawling shrub at timberline.
      leaves: Blue-green scales about ⅛ in long, without white marks beneath. Their tips spread, so a spray feels prickly when stroked backward, and the smell is rank.
      flowers: Yellowish pollen cones under ¼ in long dot the sprays from April to June.
      fruit: Round, waxy cones under ½ in wide with four to six horned scales, ripening in their first or second year.
      bark: Ash gray, loosening in short, stiff strips.
      twigs: Flattened or slightly four-angled. The treetop nods.
      habitat: Wet, snowy slopes, bog edges and rocky ridges in the Cascades and Olympics, from 2,500 to 7,000 ft, and locally farther south.
    similar:
      Thuja plicata: Sprays are smooth and marked with white beneath, and the cones are oblong.
      Chamaecyparis lawsoniana: Finer sprays show white X marks on the underside.
