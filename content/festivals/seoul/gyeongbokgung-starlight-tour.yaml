id: tour-2648460
region: seoul
lat: 37.576031
lng: 126.976722
address: 서울특별시 종로구 사직로 161
importance: 3
startDate: '2026-09-02'
endDate: '2026-10-24'
texts:
  ko:
    name: 경복궁 별빛야행
    description: 궁궐의 부엌이던 소주방에서 임금의 열두 첩 수라를 오늘에 맞게 담아낸 도시락으로 밤을 시작합니다. 식사 뒤에는 해설사와 함께 경복궁의 고요한 북쪽 권역으로 들어가 고종의 서재 집옥재를 둘러봅니다. 연못에 비친 향원정의 불빛이 산책의 절정입니다. 정해진 인원만 참여할 수 있어 예약이 필요합니다.
  en:
    name: Gyeongbokgung Starlight Tour
    description: The evening begins in the old palace kitchens with a boxed dinner that reinterprets the king's twelve-dish table. A guide then leads you into the quiet northern grounds of Gyeongbokgung, stopping at Jibokjae, the library of King Gojong. The high point is Hyangwonjeong Pavilion, glowing above its own reflection in the pond. Places are limited and must be reserved.
  ja:
    name: 景福宮星明かり夜行
    description: 王宮の台所だった焼厨房で、王の十二品の膳を現代風に詰めたお弁当から夜が始まります。食後は解説員とともに景福宮の静かな北側へ進み、高宗の書斎、集玉斎を訪ねます。池に映る香遠亭の明かりが散策の山場です。定員があるため、予約が必要です。
  zh-Hans:
    name: 景福宫星光夜行
    description: 夜游从昔日的御厨房开始，先品尝以现代手法重现国王十二道菜御膳的食盒。餐后随讲解员走进景福宫幽静的北部区域，参观高宗的书房集玉斋。香远亭的灯影倒映池中，是全程最动人的一幕。名额有限，必须预约。
  es:
    name: Paseo bajo las Estrellas en Gyeongbokgung
    description: La velada empieza en las antiguas cocinas del palacio con una cena en caja que reinterpreta los doce platos del rey. Después, un guía conduce al tranquilo sector norte de Gyeongbokgung y a Jibokjae, la biblioteca del rey Gojong. Lo mejor es el pabellón Hyangwonjeong, iluminado sobre su reflejo en el estanque. El cupo es limitado y hay que reservar.
  pt:
    name: Passeio sob as Estrelas em Gyeongbokgung
    description: A noite começa nas antigas cozinhas do palácio, com um jantar em caixa que reinterpreta os doze pratos do rei. Depois, um guia conduz o grupo à tranquila ala norte de Gyeongbokgung e a Jibokjae, a biblioteca do rei Gojong. O auge é o pavilhão Hyangwonjeong, iluminado sobre seu reflexo no lago. As vagas são limitadas e exigem reserva.
  vi:
    name: Dạo cung Gyeongbokgung dưới sao
    description: Buổi tối mở đầu trong khu bếp xưa của hoàng cung với hộp cơm phỏng theo mâm ngự thiện mười hai món. Sau đó, hướng dẫn viên đưa bạn vào khu phía bắc tĩnh lặng của Gyeongbokgung, ghé Jibokjae, thư phòng của vua Gojong. Đẹp nhất là đình Hyangwonjeong sáng đèn soi bóng xuống ao. Số chỗ có hạn và phải đặt trước.
  th:
    name: ทัวร์แสงดาวพระราชวังคยองบกกุง
    description: ค่ำคืนเริ่มที่ห้องเครื่องเก่าของวังด้วยอาหารในปิ่นโตซึ่งดัดแปลงจากสำรับสิบสองอย่างของกษัตริย์ จากนั้นมัคคุเทศก์พาเข้าสู่เขตทิศเหนืออันเงียบสงบของคยองบกกุง แวะชิบกแจซึ่งเป็นหอหนังสือของพระเจ้าโคจง จุดที่งามที่สุดคือศาลาฮยังวอนจองที่ส่องแสงเหนือเงาในสระ งานรับจำนวนจำกัดและต้องจองล่วงหน้า
  id:
    name: Tur Cahaya Bintang Gyeongbokgung
    description: Malam dimulai di bekas dapur istana dengan hidangan rantang yang menafsir ulang dua belas lauk santapan raja. Pemandu lalu membawa Anda ke bagian utara Gyeongbokgung yang sunyi dan singgah di Jibokjae, perpustakaan Raja Gojong. Puncaknya adalah Paviliun Hyangwonjeong yang bercahaya di atas bayangannya di kolam. Tempat terbatas dan harus dipesan.
