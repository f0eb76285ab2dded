id: tour-2820546
region: gangwon
lat: 37.475956
lng: 129.033043
address: 강원특별자치도 동해시 이기로 97
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 무릉별유천지
    description: 거대한 계단처럼 깎인 산비탈은 자연이 아니라 사람이 만든 풍경입니다. 1968년부터 약 50년 동안 여기서 캐낸 석회석이 시멘트가 되어 전국의 집과 길을 지었습니다. 채굴이 끝난 구덩이에는 물이 차서 두 개의 호수가 생겼고, 석회 성분 때문에 에메랄드빛을 띱니다. 돌을 부수던 공장 건물은 전시 공간과 카페로 바뀌었습니다. 초여름에는 호숫가에 라벤더가 피며, 옛 채석장을 내달리는 놀이 기구도 있습니다. 전망대에 올라 산이 얼마나 깎여 나갔는지 가늠해 보시기 바랍니다.
  en:
    name: Mureung Byeolyucheonji Quarry Park
    description: The mountainside here was cut into giant steps by people, not by nature. For some fifty years from 1968, its limestone became cement for the homes and roads of a fast-growing country. When quarrying ended, the pits were left as two lakes, coloured emerald by minerals from the rock. The crushing plant now holds exhibitions and a café, rides sweep down the old workings, and lavender flowers by the water in early summer. Go up to the lookout to grasp how much of the mountain was carried away.
  ja:
    name: 武陵別有天地
    description: 巨大な階段のように削られた山肌は、自然ではなく人がつくった景色です。1968年から約五十年間、ここで採れた石灰石がセメントとなり、各地の家や道路を築きました。採掘を終えた穴には水がたまって二つの湖ができ、石灰の成分でエメラルド色をしています。石を砕いていた工場は展示室とカフェになり、採石場跡を駆け下りる乗り物もあります。初夏には湖畔にラベンダーが咲きます。展望台に上り、どれほどの山が運び去られたのか確かめてみてください。
  zh-Hans:
    name: 武陵别有天地
    description: 像巨大台阶一样的山坡并非天然形成，而是人工开凿的。从1968年起约五十年间，这里采出的石灰石变成水泥，建起了各地的房屋和道路。停采后的矿坑积水成为两座湖泊，因含有石灰成分而呈翡翠色。碎石厂房如今是展厅和咖啡馆，旧矿场上有飞驰而下的游乐设施，初夏湖边还会开满薰衣草。请登上观景台，估量一下这座山究竟被运走了多少。
  es:
    name: Parque de la Cantera Mureung Byeolyucheonji
    description: Los escalones gigantes de esta ladera no son obra de la naturaleza. Desde 1968, y durante unos cincuenta años, su caliza se convirtió en cemento para las casas y carreteras de un país en pleno crecimiento. Al cesar la extracción quedaron dos lagos, teñidos de esmeralda por los minerales de la roca. La planta trituradora acoge hoy exposiciones y una cafetería, varias atracciones bajan por la antigua cantera y la lavanda florece a principios del verano. Suba al mirador para apreciar cuánta montaña se llevaron.
  pt:
    name: Parque da Pedreira Mureung Byeolyucheonji
    description: Os degraus gigantes desta encosta não são obra da natureza. A partir de 1968, por cerca de cinquenta anos, seu calcário virou cimento para as casas e estradas de um país em pleno crescimento. Com o fim da extração, as cavas se tornaram dois lagos, tingidos de esmeralda pelos minerais da rocha. A usina de britagem hoje abriga exposições e um café, brinquedos descem pela antiga pedreira e a lavanda floresce no início do verão. Suba ao mirante para perceber quanto da montanha foi levado embora.
  vi:
    name: Công viên mỏ đá Mureung Byeolyucheonji
    description: Sườn núi như những bậc thang khổng lồ này do con người tạo nên. Trong khoảng năm mươi năm kể từ 1968, đá vôi ở đây thành xi măng xây nhà cửa, đường sá cho cả nước. Khi ngừng khai thác, các hố mỏ thành hai hồ nước xanh ngọc nhờ khoáng chất trong đá. Xưởng nghiền nay là nơi trưng bày và quán cà phê, các trò chơi lao dốc chạy qua khu mỏ cũ, còn oải hương nở ven hồ vào đầu hè. Hãy lên đài quan sát để thấy ngọn núi đã bị lấy đi nhiều đến mức nào.
  th:
    name: อุทยานเหมืองหินมูรึงพย็อลยูชอนจี
    description: ไหล่เขาที่เป็นขั้นบันไดยักษ์นี้เกิดจากฝีมือมนุษย์ ตลอดราวห้าสิบปีนับจาก ค.ศ. 1968 หินปูนของที่นี่กลายเป็นซีเมนต์สร้างบ้านและถนนทั่วประเทศ เมื่อเลิกขุด บ่อเหมืองก็กลายเป็นทะเลสาบสองแห่งซึ่งมีสีมรกตจากแร่ในหิน โรงโม่ปัจจุบันเป็นที่จัดนิทรรศการและคาเฟ่ มีเครื่องเล่นแล่นลงตามเหมืองเก่า และลาเวนเดอร์บานริมน้ำในต้นฤดูร้อน ลองขึ้นจุดชมวิวไปดูว่าภูเขาถูกขนออกไปมากเพียงใด
  id:
    name: Taman Bekas Tambang Mureung Byeolyucheonji
    description: Lereng yang berundak seperti tangga raksasa ini buatan manusia, bukan alam. Selama sekitar lima puluh tahun sejak 1968, batu kapurnya menjadi semen untuk rumah dan jalan di seluruh negeri. Setelah penambangan berakhir, lubangnya menjadi dua danau berwarna zamrud karena mineral batuan. Pabrik pemecah batu kini berisi pameran dan kafe, wahana meluncur di bekas galian, dan lavender mekar di tepi air pada awal musim panas. Naiklah ke gardu pandang untuk melihat betapa banyak bagian gunung yang telah diangkut.
