id: tour-127635
region: jeju
lat: 33.3618
lng: 126.53
address: 제주특별자치도 서귀포시 토평동
importance: 3
category: nature
placeType: mountain
designation: natural-monument
worldHeritageId: 1264
isTop100: true
texts:
  ko:
    name: 한라산
    description: 제주도는 섬 전체가 이 화산 하나에서 바다로 흘러내린 비탈입니다. 해발 1,950미터로 남한에서 가장 높고, 이름에는 은하수를 끌어당길 만큼 높다는 뜻이 담겨 있습니다. 오르는 동안 숲의 변화를 살펴보시기 바랍니다. 상록활엽수가 참나무와 단풍나무로, 다시 한국에만 자생하는 구상나무로 바뀝니다. 정상의 화구호 백록담에는 성판악과 관음사 탐방로로만 갈 수 있으며 예약이 필요합니다. 더 짧은 영실 탐방로는 절벽을 지나 고산 초원으로 이어집니다.
  en:
    name: Hallasan Mountain
    description: All of Jeju slopes to the sea from this one volcano. At 1,950 metres it is South Korea's highest peak, and its name means a mountain tall enough to pull down the Milky Way. Watch the forest change as you climb, from broadleaf evergreens to oak and maple, then to the native Korean fir. Only the Seongpanak and Gwaneumsa trails reach Baengnokdam, the summit crater lake, and you need a reservation. The shorter Yeongsil trail leads past cliffs to high meadows.
  ja:
    name: 漢拏山
    description: 済州島は、島全体がこの一つの火山から海へ下る斜面です。標高1950メートルは韓国の最高峰で、その名には天の川を引き寄せられるほど高い山という意味があります。登りながら森の変化をご覧ください。常緑広葉樹がナラやカエデに、さらに韓国固有のチョウセンシラベに変わっていきます。山頂の火口湖、白鹿潭へ行けるのは城板岳と観音寺の二つのコースだけで、予約が必要です。より短い霊室コースは、断崖のそばを通って高山の草原へ続きます。
  zh-Hans:
    name: 汉拏山
    description: 整座济州岛就是从这一座火山伸向大海的山坡。它海拔1950米，是韩国最高峰，山名意为高得可以伸手揽下银河。登山时请留意森林的变化：先是常绿阔叶树，接着是栎树和枫树，再往上则是韩国特有的朝鲜冷杉。只有城板岳和观音寺两条路线通往山顶的火山口湖白鹿潭，登顶需要预约。较短的灵室路线则经过峭壁，通向高山草甸。
  es:
    name: Monte Hallasan
    description: 'Toda Jeju desciende hacia el mar desde este volcán. Con 1950 metros, es la cumbre más alta de Corea del Sur, y su nombre alude a una montaña capaz de tirar de la Vía Láctea. Observe cómo cambia el bosque al subir: de frondosas perennes a robles y arces, y luego al abeto coreano autóctono. Solo los senderos Seongpanak y Gwaneumsa llegan a Baengnokdam, el lago del cráter, y hace falta reservar. El de Yeongsil, más corto, bordea acantilados hasta las praderas de altura.'
  pt:
    name: Monte Hallasan
    description: 'Jeju inteira desce deste vulcão até o mar. Com 1.950 metros, é o pico mais alto da Coreia do Sul, e seu nome evoca uma montanha capaz de puxar a Via Láctea. Observe a floresta mudar na subida: das árvores perenes de folhas largas aos carvalhos e bordos, e depois ao abeto-coreano nativo. Só as trilhas Seongpanak e Gwaneumsa chegam a Baengnokdam, o lago da cratera, e é preciso reservar. A trilha Yeongsil, mais curta, passa por penhascos até os campos de altitude.'
  vi:
    name: Núi Hallasan
    description: Cả đảo Jeju thoải dần ra biển từ ngọn núi lửa này. Cao 1.950 mét, đây là đỉnh cao nhất Hàn Quốc, với cái tên mang nghĩa ngọn núi đủ cao để kéo dải Ngân Hà xuống. Khi leo, bạn hãy để ý rừng đổi từ cây lá rộng thường xanh sang sồi và phong, rồi đến linh sam bản địa Hàn Quốc. Chỉ hai tuyến Seongpanak và Gwaneumsa lên tới hồ miệng núi lửa Baengnokdam trên đỉnh, và bạn cần đặt chỗ trước. Tuyến Yeongsil ngắn hơn, men theo vách đá lên các đồng cỏ trên cao.
  th:
    name: ภูเขาฮัลลาซาน
    description: เกาะเชจูทั้งเกาะลาดลงสู่ทะเลจากภูเขาไฟลูกนี้ ด้วยความสูง 1,950 เมตร ที่นี่จึงเป็นยอดเขาสูงที่สุดของเกาหลีใต้ และชื่อก็หมายถึงภูเขาที่สูงจนดึงทางช้างเผือกลงมาได้ ระหว่างเดินขึ้นลองสังเกตป่าที่เปลี่ยนจากไม้ใบกว้างไม่ผลัดใบเป็นโอ๊กและเมเปิล แล้วจึงเป็นสนเฟอร์พื้นถิ่นของเกาหลี มีเพียงเส้นทางซองพันอักและควานึมซาที่ขึ้นถึงแพงนกดัม ทะเลสาบปากปล่องบนยอดเขา และต้องจองล่วงหน้า ส่วนเส้นทางยองชิลซึ่งสั้นกว่าจะเลียบหน้าผาไปสู่ทุ่งหญ้าบนที่สูง
  id:
    name: Gunung Hallasan
    description: Seluruh Jeju melandai ke laut dari gunung api ini. Dengan tinggi 1.950 meter, inilah puncak tertinggi Korea Selatan, dan namanya berarti gunung yang cukup tinggi untuk menarik Bima Sakti. Amati perubahan hutan saat mendaki, dari pohon berdaun lebar yang selalu hijau ke ek dan mapel, lalu ke cemara asli Korea. Hanya jalur Seongpanak dan Gwaneumsa yang mencapai Baengnokdam, danau kawah di puncak, dan Anda perlu reservasi. Jalur Yeongsil yang lebih pendek melewati tebing menuju padang rumput tinggi.
