- id: 1945-japanese-surrender-in-seoul
  year: 1945
  calendar: gregorian
  placeIds: [tour-126508]
  source:
    dataset: kowiki-day-page
    reference: '09-09'
  texts:
    ko:
      title: 조선총독부, 항복 문서에 서명하다
      summary: 마지막 조선 총독과 일본군 지휘관들이 서울에서 항복 문서에 서명해 38선 이남의 통치권이 미군에 넘어갔습니다. 조인식이 열린 총독부 청사는 경복궁 안에 있었으며, 1990년대에 철거되었습니다.
    en:
      title: Japan's surrender is signed in Seoul
      summary: The last Japanese governor-general and military commanders signed their surrender in Seoul, handing control south of the 38th parallel to American forces. The colonial headquarters where they met stood inside Gyeongbokgung Palace until its demolition in the 1990s.
    ja:
      title: ソウルで降伏文書に調印
      summary: 最後の朝鮮総督と日本軍の司令官らがソウルで降伏文書に署名し、38度線以南の統治権がアメリカ軍に移りました。調印式が行われた総督府庁舎は景福宮の中にあり、1990年代に撤去されました。
    zh-Hans:
      title: 日方在首尔签署降书
      summary: 末任朝鲜总督与日军指挥官在首尔签署降书，三八线以南的统治权移交给美军。举行签字仪式的总督府大楼位于景福宫内，已于二十世纪九十年代拆除。
    es:
      title: Japón firma la rendición en Seúl
      summary: El último gobernador general japonés y los mandos militares firmaron su rendición en Seúl y cedieron a las fuerzas estadounidenses el control al sur del paralelo 38. La sede colonial donde se reunieron se alzó dentro del Palacio Gyeongbokgung hasta su demolición en los años noventa.
    pt:
      title: O Japão assina a rendição em Seul
      summary: O último governador-geral japonês e os comandantes militares assinaram a rendição em Seul, entregando às forças americanas o controle ao sul do paralelo 38. A sede colonial onde se reuniram ficou dentro do Palácio Gyeongbokgung até ser demolida, na década de 1990.
    vi:
      title: Nhật ký văn kiện đầu hàng tại Seoul
      summary: Viên toàn quyền Nhật cuối cùng và các tư lệnh quân đội ký văn kiện đầu hàng tại Seoul, trao quyền kiểm soát phía nam vĩ tuyến 38 cho quân đội Mỹ. Phủ toàn quyền, nơi diễn ra lễ ký, nằm trong Cung điện Gyeongbokgung cho đến khi bị phá dỡ vào thập niên 1990.
    th:
      title: ญี่ปุ่นลงนามยอมจำนนที่โซล
      summary: ข้าหลวงใหญ่ญี่ปุ่นคนสุดท้ายและผู้บัญชาการทหารลงนามยอมจำนนที่โซล โดยมอบอำนาจปกครองพื้นที่ใต้เส้นขนานที่ 38 ให้กองทัพสหรัฐ อาคารที่ทำการข้าหลวงใหญ่ซึ่งใช้จัดพิธีตั้งอยู่ในพระราชวังคยองบกกุงจนถูกรื้อถอนในช่วงทศวรรษ 1990
    id:
      title: Jepang menandatangani penyerahan di Seoul
      summary: Gubernur jenderal Jepang terakhir dan para panglima militer menandatangani penyerahan diri di Seoul, mengalihkan kendali di selatan garis lintang 38 kepada pasukan Amerika. Gedung pemerintahan kolonial tempat upacara itu berdiri di dalam Istana Gyeongbokgung hingga dibongkar pada tahun 1990-an.
