id: tour-125906
region: chungbuk
lat: 36.541042
lng: 127.832857
address: 충청북도 보은군 속리산면 법주사로 405
importance: 3
category: history
placeType: temple
designation: historic-site
era: silla
worldHeritageId: 1562
isTop100: true
texts:
  ko:
    name: 법주사
    description: 속리산 자락의 법주사는 553년에 창건되었다고 전하며, 이름은 부처의 가르침이 머무는 곳이라는 뜻입니다. 높이 33미터의 금빛 미륵불이 먼저 눈에 들어오지만, 그 앞의 오층 건물을 눈여겨보시기 바랍니다. 우리나라에 하나만 남은 옛 목탑인 팔상전으로, 안에는 부처의 생애를 여덟 장면으로 그린 그림이 있습니다. 가까이에는 사자 두 마리가 뒷발로 서서 받쳐 든 석등과 연꽃 모양의 커다란 돌 수조가 있으며, 셋 모두 국보입니다.
  en:
    name: Beopjusa Temple
    description: Tradition dates this temple at the foot of Songnisan to 553, and its name means the place where the Buddha's teaching dwells. A golden Maitreya, 33 metres tall, catches the eye first, but give your time to the five-storey building before it. Palsangjeon is Korea's only surviving historic wooden pagoda, and it holds eight paintings of the Buddha's life. Nearby, find a stone lantern held up by two lions on their hind legs, and a great lotus-shaped basin. All three are National Treasures.
  ja:
    name: 法住寺
    description: 俗離山のふもとの法住寺は553年の創建と伝えられ、その名は仏の教えがとどまる場所を意味します。まず目に入るのは高さ33メートルの金色の弥勒仏ですが、その前の五層の建物をよくご覧ください。韓国にただ一つ残る古い木塔、捌相殿で、中には釈迦の生涯を描いた八つの絵があります。近くには二頭の獅子が後ろ足で立って支える石灯籠と、蓮の花をかたどった大きな石の水盤があり、三つとも国宝です。
  zh-Hans:
    name: 法住寺
    description: 俗离山脚下的法住寺相传创建于553年，寺名意为佛法常住之地。最先映入眼帘的是高33米的金色弥勒佛，不过更值得细看的是它前面的五层建筑。这座捌相殿是韩国仅存的古代木塔，殿内有八幅描绘佛陀生平的画。附近还有一座由两只狮子后腿直立托起的石灯，以及一口莲花形的大石池，三者都是国宝。
  es:
    name: Templo Beopjusa
    description: La tradición fecha en 553 este templo al pie del monte Songnisan, cuyo nombre significa lugar donde mora la enseñanza de Buda. Un Maitreya dorado de 33 metros atrae primero la mirada, pero deténgase en el edificio de cinco pisos que tiene delante. Palsangjeon es la única pagoda antigua de madera que conserva Corea y guarda ocho pinturas de la vida de Buda. Cerca hallará una linterna de piedra sostenida por dos leones erguidos y una gran pila en forma de loto. Las tres piezas son Tesoros Nacionales.
  pt:
    name: Templo Beopjusa
    description: A tradição data de 553 este templo ao pé do monte Songnisan, cujo nome significa lugar onde mora o ensinamento de Buda. Um Maitreya dourado de 33 metros chama a atenção primeiro, mas dedique seu tempo à construção de cinco andares diante dele. Palsangjeon é o único pagode antigo de madeira que resta na Coreia e guarda oito pinturas da vida de Buda. Por perto, encontre uma lanterna de pedra sustentada por dois leões em pé e uma grande bacia em forma de lótus. Os três são Tesouros Nacionais.
  vi:
    name: Chùa Beopjusa
    description: Tương truyền ngôi chùa dưới chân núi Songnisan được lập năm 553, và tên chùa nghĩa là nơi Phật pháp trụ lại. Tượng Di Lặc vàng cao 33 mét thu hút ánh nhìn trước tiên, nhưng hãy dành thời gian cho tòa nhà năm tầng phía trước. Palsangjeon là tháp gỗ cổ duy nhất còn lại ở Hàn Quốc, bên trong có tám bức tranh về cuộc đời Đức Phật. Gần đó là cây đèn đá do hai sư tử đứng bằng chân sau nâng lên và một bể đá lớn hình hoa sen. Cả ba đều là quốc bảo.
  th:
    name: วัดพ็อบจูซา
    description: เล่ากันว่าวัดเชิงเขาซงนีซานแห่งนี้สร้างเมื่อ ค.ศ. 553 ชื่อวัดหมายถึงที่สถิตแห่งพระธรรม พระศรีอริยเมตไตรยสีทองสูง 33 เมตรสะดุดตาก่อนสิ่งใด แต่ขอให้ใช้เวลากับอาคารห้าชั้นด้านหน้า นั่นคือพัลซังจอน เจดีย์ไม้โบราณองค์เดียวที่เหลืออยู่ในเกาหลี ภายในมีภาพพุทธประวัติแปดตอน ใกล้กันมีโคมหินที่สิงห์สองตัวยืนด้วยขาหลังชูไว้ และอ่างหินใหญ่รูปดอกบัว ทั้งสามสิ่งเป็นสมบัติประจำชาติ
  id:
    name: Kuil Beopjusa
    description: Kuil di kaki Gunung Songnisan ini konon didirikan pada 553, dan namanya berarti tempat ajaran Buddha bersemayam. Maitreya keemasan setinggi 33 meter paling dulu menarik mata, tetapi luangkan waktu untuk bangunan lima tingkat di depannya. Palsangjeon adalah satu-satunya pagoda kayu kuno yang tersisa di Korea, berisi delapan lukisan riwayat Buddha. Di dekatnya, temukan lentera batu yang diangkat dua singa berdiri serta bejana batu besar berbentuk teratai. Ketiganya berstatus Harta Nasional.
