id: tour-128611
region: seoul
lat: 37.543072
lng: 127.041798
address: 서울특별시 성동구 뚝섬로 273
importance: 3
category: nature
placeType: park
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 서울숲
    description: 한강과 중랑천이 만나는 이 땅은 왕의 사냥터였고, 1908년에는 서울 최초의 정수장이, 그 뒤에는 경마장이 들어섰습니다. 입구에서 달리는 말과 기수의 조각상이 그 시절을 전합니다. 2005년 숲으로 다시 태어날 때는 시민들이 돈을 모으고 직접 나무를 심었습니다. 넓은 잔디밭 너머로 습지와 꽃사슴이 사는 생태숲이 이어지고, 가을이면 촘촘한 은행나무 숲이 노랗게 물듭니다. 숲 위를 지나는 보행교를 끝까지 걸으면 한강 변에 닿습니다.
  en:
    name: Seoul Forest
    description: This land, where the Jungnangcheon stream meets the Han River, has been a royal hunting ground, the site of Seoul's first waterworks in 1908, and a racecourse. Sculpted horses and jockeys still gallop at the entrance. When it became a forest in 2005, citizens raised money and planted trees themselves. Beyond the broad lawns lie a wetland and woods with sika deer, and a dense ginkgo grove turns yellow each autumn. Follow the footbridge above the trees, and it will bring you to the riverbank.
  ja:
    name: ソウルの森
    description: 漢江と中浪川が合流するこの土地は、かつて王の狩り場で、1908年にはソウル初の浄水場、その後は競馬場が置かれました。入口を駆ける馬と騎手の彫像が、その時代を伝えています。2005年に森へ生まれ変わる際には、市民が資金を集め、自ら木を植えました。広い芝生の先には湿地やシカのいる林が続き、秋には密に並ぶイチョウが黄色に染まります。木々の上を渡る歩道橋を最後まで歩けば、漢江の岸辺に出られます。
  zh-Hans:
    name: 首尔林
    description: 中浪川与汉江交汇处的这片土地，曾是国王的猎场，1908年建起首尔第一座自来水厂，后来又成了赛马场。入口处奔驰的赛马与骑手雕像，记录的正是那段往事。2005年改建为森林时，市民们捐款并亲手植树。宽阔的草坪之外，是湿地和养着梅花鹿的树林，每到秋天，密密的银杏林一片金黄。沿着架在树梢之上的步行桥走到底，就来到了汉江边。
  es:
    name: Bosque de Seúl
    description: Este terreno, donde el arroyo Jungnangcheon se une al río Han, fue coto real de caza, sede de la primera planta de agua de Seúl en 1908 e hipódromo. En la entrada aún galopan caballos y jinetes esculpidos. Cuando se convirtió en bosque, en 2005, los ciudadanos reunieron fondos y plantaron árboles. Más allá de las praderas hay un humedal y arboledas con ciervos sika, y un denso bosquecillo de ginkgos amarillea cada otoño. Siga la pasarela sobre los árboles y llegará a la orilla del río.
  pt:
    name: Floresta de Seul
    description: Este terreno, onde o riacho Jungnangcheon encontra o rio Han, já foi campo de caça real, sede da primeira estação de água de Seul, em 1908, e hipódromo. Na entrada ainda galopam cavalos e jóqueis esculpidos. Quando virou floresta, em 2005, os moradores arrecadaram dinheiro e plantaram árvores. Além dos amplos gramados há um brejo e bosques com cervos sika, e um denso arvoredo de ginkgos fica amarelo a cada outono. Siga a passarela sobre as árvores e você chegará à margem do rio.
  vi:
    name: Rừng Seoul
    description: Vùng đất nơi suối Jungnangcheon gặp sông Hàn từng là bãi săn của vua, nơi đặt nhà máy nước đầu tiên của Seoul năm 1908, rồi trường đua ngựa. Nhóm tượng ngựa và nài vẫn phi nước đại ở lối vào. Khi nơi đây thành rừng năm 2005, người dân đã góp tiền và tự tay trồng cây. Sau những bãi cỏ rộng là đầm nước và khu rừng nuôi hươu sao, còn rặng bạch quả dày đặc ngả vàng mỗi độ thu về. Đi hết cầu bộ hành trên tán cây, bạn sẽ ra tới bờ sông.
  th:
    name: สวนป่าโซล
    description: ผืนดินที่ลำน้ำชุงนังชอนบรรจบแม่น้ำฮันนี้เคยเป็นที่ล่าสัตว์ของกษัตริย์ ที่ตั้งโรงประปาแห่งแรกของโซลใน ค.ศ. 1908 และสนามแข่งม้า รูปปั้นม้ากับจ๊อกกี้ยังควบอยู่ตรงทางเข้า เมื่อปรับเป็นป่าใน ค.ศ. 2005 ประชาชนช่วยกันระดมทุนและลงมือปลูกต้นไม้เอง ถัดจากสนามหญ้ากว้างมีพื้นที่ชุ่มน้ำและป่าที่เลี้ยงกวางซีกา ดงแปะก๊วยหนาทึบจะเหลืองอร่ามทุกฤดูใบไม้ร่วง หากเดินตามสะพานเหนือยอดไม้ไปจนสุดจะถึงริมแม่น้ำ
  id:
    name: Hutan Seoul
    description: Lahan di pertemuan Sungai Jungnangcheon dan Sungai Han ini pernah menjadi tempat berburu raja, lokasi instalasi air pertama Seoul pada 1908, dan arena pacuan kuda. Patung kuda beserta jokinya masih berpacu di pintu masuk. Ketika dijadikan hutan pada 2005, warga menggalang dana dan menanam pohon sendiri. Di balik padang rumput terdapat lahan basah dan hutan berisi rusa sika, sementara rumpun ginkgo menguning setiap musim gugur. Ikuti jembatan di atas pepohonan, dan Anda akan tiba di tepi sungai.
