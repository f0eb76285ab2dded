id: tour-125677
region: gangwon
lat: 37.463117
lng: 129.019319
address: 강원특별자치도 동해시 삼화로 538
importance: 3
category: nature
placeType: valley
designation: scenic-site
isTop100: true
texts:
  ko:
    name: 무릉계곡
    description: 두타산과 청옥산 사이로 약 4킬로미터 이어지는 이 골짜기는 중국 옛이야기 속 이상향인 무릉도원에서 이름을 따왔습니다. 들머리에는 수백 명이 앉을 만한 너럭바위가 있습니다. 발밑을 살피면 옛 선비들이 새긴 이름과 시가 빼곡하고, 명필 양사언이 썼다는 글씨도 전합니다. 고려의 이승휴는 이 산자락에 살며 역사 서사시 제왕운기를 지었습니다. 삼화사를 지나 완만한 숲길을 끝까지 오르면 두 물줄기가 한 못으로 쏟아지는 쌍폭포와 용추폭포를 만납니다.
  en:
    name: Mureung Valley
    description: This four-kilometre valley below Dutasan and Cheongoksan is named after the hidden peach blossom paradise of Chinese literature. Near the entrance, the stream slides over a granite slab large enough to seat hundreds. Look underfoot for names and poems carved by scholars on their outings, including lines attributed to the calligrapher Yang Sa-eon. The Goryeo writer Yi Seung-hyu composed his verse history of Korea in these hills. Beyond Samhwasa Temple, a gentle trail reaches twin falls pouring into one pool, with Yongchu Falls just above.
  ja:
    name: 武陵渓谷
    description: 頭陀山と青玉山の間に約4キロメートル続くこの谷は、中国の物語の理想郷、武陵桃源にちなんで名づけられました。入口には数百人が座れるほどの一枚岩があります。足元には昔の文人が刻んだ名前や詩が並び、名筆家の楊士彦のものとされる文字も伝わります。高麗の李承休はこの山すそで歴史叙事詩「帝王韻紀」を書きました。三和寺を過ぎて緩やかな森の道を上ると、二筋の水が一つの淵に落ちる双瀑と、その上の龍湫の滝に出会えます。
  zh-Hans:
    name: 武陵溪谷
    description: 这条溪谷在头陀山与青玉山之间延伸约四公里，名字取自武陵桃源。入口处有一块能坐下数百人的巨大磐石，低头细看，上面刻满了古代文人的姓名和诗句，还有相传出自书法家杨士彦之手的题字。高丽时代的李承休曾住在这片山中，写下咏史长诗《帝王韵纪》。经过三和寺，沿平缓的林间小路上行，便能看到两股水流同泻一潭的双瀑，以及上方的龙湫瀑布。
  es:
    name: Valle de Mureung
    description: Este valle de cuatro kilómetros, entre los montes Dutasan y Cheongoksan, lleva el nombre del paraíso de los melocotoneros de la literatura china. A la entrada, el arroyo se desliza sobre una losa de granito donde caben cientos de personas. Busque en el suelo nombres y poemas grabados por letrados, con versos atribuidos al calígrafo Yang Sa-eon. En estas laderas, Yi Seung-hyu, escritor de Goryeo, compuso su historia de Corea en verso. Pasado el templo Samhwasa, una senda suave llega a dos cascadas que comparten poza y al salto de Yongchu.
  pt:
    name: Vale de Mureung
    description: Este vale de quatro quilômetros, entre os montes Dutasan e Cheongoksan, tem o nome do paraíso dos pessegueiros da literatura chinesa. Na entrada, o riacho desliza sobre uma laje de granito onde cabem centenas de pessoas. Procure no chão nomes e poemas gravados por letrados, com versos atribuídos ao calígrafo Yang Sa-eon. Nestas encostas, Yi Seung-hyu, escritor de Goryeo, compôs sua história da Coreia em versos. Depois do templo Samhwasa, uma trilha suave chega a duas quedas que dividem o mesmo poço e à cachoeira Yongchu.
  vi:
    name: Thung lũng Mureung
    description: Thung lũng dài bốn kilômét giữa núi Dutasan và Cheongoksan mang tên Vũ Lăng, chốn đào nguyên trong văn học Trung Hoa. Gần lối vào, suối chảy qua phiến granit rộng đủ cho hàng trăm người ngồi. Dưới chân bạn là tên và thơ do nho sĩ xưa khắc, có cả nét chữ được cho là của nhà thư pháp Yang Sa-eon. Văn sĩ Yi Seung-hyu thời Goryeo đã viết bộ sử bằng thơ ở vùng núi này. Qua chùa Samhwasa, lối mòn thoai thoải dẫn đến thác đôi đổ chung một vũng và thác Yongchu ngay phía trên.
  th:
    name: หุบเขามูรึง
    description: หุบเขายาวสี่กิโลเมตรระหว่างเขาทูทาซานกับช็องอกซานได้ชื่อจากแดนดอกท้อในวรรณคดีจีน ใกล้ทางเข้ามีลานหินแกรนิตกว้างพอให้คนนั่งได้หลายร้อย ลองก้มดูชื่อและบทกวีที่บัณฑิตโบราณสลักไว้ รวมถึงลายมือที่เชื่อว่าเป็นของยังซาออน นักเขียนพู่กันเอก อีซึงฮยูแห่งโครยอก็แต่งประวัติศาสตร์เป็นร้อยกรองในขุนเขานี้ พ้นวัดซัมฮวาซาไป ทางลาดน้อยจะพาถึงน้ำตกคู่ที่ไหลลงแอ่งเดียวกัน และน้ำตกยงชูซึ่งอยู่ถัดขึ้นไป
  id:
    name: Lembah Mureung
    description: Lembah sepanjang empat kilometer di antara Gunung Dutasan dan Cheongoksan ini dinamai menurut surga bunga persik dalam sastra Tiongkok. Dekat pintu masuk, sungai mengalir di atas lempeng granit yang muat diduduki ratusan orang. Carilah nama dan syair pahatan cendekiawan di bawah kaki, termasuk tulisan yang diyakini karya kaligrafer Yang Sa-eon. Pujangga Goryeo, Yi Seung-hyu, menggubah sejarah Korea dalam syair di perbukitan ini. Setelah Kuil Samhwasa, jalur landai mencapai air terjun kembar yang jatuh ke satu kolam, lalu Air Terjun Yongchu.
