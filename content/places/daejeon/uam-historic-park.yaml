id: tour-945477
region: daejeon
lat: 36.348167
lng: 127.458973
address: 대전광역시 동구 충정로 53
importance: 2
category: history
placeType: historic-site
era: joseon
petPolicy: allowed
texts:
  ko:
    name: 우암사적공원
    description: 우암 송시열은 17세기 조선의 학문과 정치를 이끌었고, 당쟁 끝에 사약을 받은 유학자입니다. 그가 말년에 제자를 가르치던 자리가 1998년 공원으로 문을 열었습니다. 위쪽의 서원과 유물관은 새로 지은 것이니, 먼저 입구 왼쪽의 옛 건물 남간정사를 찾아보시기 바랍니다. 뒤편 샘에서 나온 물이 대청마루 밑을 지나 앞 연못으로 흘러들도록 지었습니다. 물길을 막지 않고 그 위에 집을 앉힌 모습과 고목이 선 작은 섬에서 선비가 생각한 정원을 엿볼 수 있습니다.
  en:
    name: Uam Historic Park
    description: Uam was the pen name of Song Si-yeol, the Confucian scholar who dominated seventeenth-century politics until a factional struggle ended in a royal order to drink poison. The place where he taught in old age opened as a park in 1998. The academy and museum uphill are modern, so start with Namganjeongsa, the old study left of the entrance. Spring water runs beneath its wooden floor into a pond with a tree-shaded islet. Building over the stream rather than diverting it shows a scholar's idea of a garden.
  ja:
    name: 尤庵史跡公園
    description: 尤庵は、十七世紀の朝鮮の学問と政治を率い、党争の末に毒を賜った儒学者、宋時烈の号です。晩年に弟子を教えた場所が、1998年に公園として開かれました。上にある書院と遺物館は新しい建物ですので、まず入口の左手の古い学び舎、南澗精舎をご覧ください。裏の泉の水が板の間の下を通り、前の池へ注ぐように建てられています。流れを遮らずその上に家を置く姿と、古木の立つ小島に、文人の理想とした庭がうかがえます。
  zh-Hans:
    name: 尤庵史迹公园
    description: 尤庵是宋时烈的号。这位儒学家主导了十七世纪朝鲜王朝的学术与政治，最终在党争中被赐死。他晚年讲学的地方于1998年辟为公园。坡上的书院和遗物馆是新建的，请先去看入口左侧的老建筑南涧精舍。屋后的泉水从厅堂地板下流过，注入前面的池塘，池中小岛上立着古树。不改水道，而把房屋架在水上，正体现了儒生心目中的园林。
  es:
    name: Parque Histórico Uam
    description: Uam era el seudónimo de Song Si-yeol, el sabio confuciano que dominó la política del siglo diecisiete hasta que una lucha de facciones acabó con la orden real de beber veneno. El lugar donde enseñó en su vejez abrió como parque en 1998. La academia y el museo de arriba son modernos, así que empiece por Namganjeongsa, el viejo estudio a la izquierda de la entrada. Un manantial corre bajo su suelo hasta un estanque con un islote arbolado. Construir sobre el agua sin desviarla resume el ideal de jardín de un letrado.
  pt:
    name: Parque Histórico Uam
    description: Uam era o pseudônimo de Song Si-yeol, o sábio confucionista que dominou a política do século dezessete até uma luta de facções terminar com a ordem real de beber veneno. O lugar onde ele ensinou na velhice abriu como parque em 1998. A academia e o museu no alto são modernos, então comece por Namganjeongsa, a velha casa de estudos à esquerda da entrada. Uma nascente corre sob o assoalho até um lago com uma ilhota arborizada. Construir sobre a água sem desviá-la resume o ideal de jardim de um letrado.
  vi:
    name: Công viên di tích Uam
    description: Uam là hiệu của Song Si-yeol, nhà Nho chi phối chính trường thế kỷ mười bảy cho đến khi bị vua ban thuốc độc sau một cuộc tranh chấp phe phái. Nơi ông dạy học lúc tuổi già mở cửa thành công viên năm 1998. Trường học và bảo tàng phía trên mới được xây, nên hãy bắt đầu từ thư phòng cổ Namganjeongsa bên trái lối vào. Nước suối chảy dưới sàn gỗ ra ao có đảo nhỏ rợp bóng cây. Dựng nhà trên dòng nước thay vì nắn dòng chính là quan niệm làm vườn của nho sĩ.
  th:
    name: อุทยานประวัติศาสตร์อูอัม
    description: อูอัมเป็นนามปากกาของซงชียอล ปราชญ์ขงจื๊อผู้ทรงอิทธิพลทางการเมืองในศตวรรษที่สิบเจ็ด ก่อนได้รับพระราชทานยาพิษเพราะความขัดแย้งระหว่างฝ่าย สถานที่ที่ท่านสอนศิษย์ในบั้นปลายเปิดเป็นอุทยานใน ค.ศ. 1998 สำนักศึกษาและพิพิธภัณฑ์ด้านบนสร้างขึ้นใหม่ จึงควรเริ่มที่เรือนเก่านัมกันจองซาทางซ้ายของทางเข้า น้ำจากตาน้ำไหลลอดใต้พื้นไม้ลงสระที่มีเกาะเล็กใต้ร่มไม้ การปลูกเรือนคร่อมน้ำโดยไม่เบี่ยงทางน้ำสะท้อนสวนในอุดมคติของบัณฑิต
  id:
    name: Taman Bersejarah Uam
    description: Uam adalah nama pena Song Si-yeol, cendekiawan Konfusianisme yang menguasai politik abad ketujuh belas sampai pertikaian faksi berujung pada titah raja agar ia minum racun. Tempatnya mengajar di usia tua dibuka sebagai taman pada 1998. Akademi dan museum di atas adalah bangunan baru, jadi mulailah dari Namganjeongsa, rumah belajar tua di kiri pintu masuk. Mata air mengalir di bawah lantai kayunya menuju kolam berpulau kecil yang teduh. Membangun di atas aliran tanpa membelokkannya mencerminkan taman ideal seorang cendekiawan.
