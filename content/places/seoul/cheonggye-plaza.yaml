id: tour-2765510
region: seoul
lat: 37.5691
lng: 126.9775
address: 서울특별시 중구 태평로1가
importance: 2
category: culture
placeType: landmark
isTop100: true
texts:
  ko:
    name: 청계광장
    description: 빨강과 파랑이 감긴 높이 20미터의 나선형 조형물이 청계천의 시작을 알립니다. 클래스 올덴버그와 코샤 반 브루겐의 작품 스프링입니다. 2005년 하천 복원과 함께 만든 광장에는 물길 전체를 백분의 일로 줄인 모형이 있어 걷기 전에 미리 살펴볼 수 있습니다. 물은 4미터 높이의 이단 폭포로 떨어지고, 그 양옆에는 화합을 바라며 옛 팔도를 상징하는 돌을 놓았습니다. 조명이 켜지는 저녁에 첫 번째 다리 위에서 돌아보면 폭포가 가장 잘 보입니다.
  en:
    name: Cheonggye Plaza
    description: A twenty-metre spiral of red and blue marks the start of Cheonggyecheon. It is Spring, a sculpture by Claes Oldenburg and Coosje van Bruggen. The plaza was laid out when the stream was restored in 2005, and a miniature at one hundredth scale previews the whole waterway. The water drops four metres in a two-step fall, flanked by stones representing Korea's eight historic provinces, a wish for unity. Come after the lights go on, and look back from the first bridge for the best view.
  ja:
    name: 清渓広場
    description: 赤と青が巻き付く高さ20メートルのらせんが、清渓川の起点の目印です。クレス・オルデンバーグとコーシャ・ヴァン・ブリュッゲンの作品、スプリングです。2005年の川の復元に合わせて造られた広場には、流れ全体を百分の一にした模型があります。水は高さ4メートルの二段の滝となって落ち、その両脇には和合を願って、かつての八道を表す石が置かれています。照明がともる夜、最初の橋から振り返ると滝がよく見えます。
  zh-Hans:
    name: 清溪广场
    description: 一座高二十米、红蓝相间的螺旋形雕塑标示着清溪川的起点，它是克拉斯·奥登伯格与库斯杰·范布鲁根的作品《泉》。广场随2005年的河道复原工程建成，设有百分之一比例的模型，可以先看看整条水道的全貌。溪水从四米高的两级瀑布落下，两旁铺着象征昔日八道的石头，寄托团结的心愿。入夜亮灯后，从第一座桥上回望，景致最好。
  es:
    name: Plaza Cheonggye
    description: Una espiral roja y azul de veinte metros señala el nacimiento del Cheonggyecheon. Es Spring, escultura de Claes Oldenburg y Coosje van Bruggen. La plaza se creó al recuperarse el arroyo en 2005, y una maqueta a escala uno a cien anticipa todo el recorrido. El agua cae cuatro metros en una cascada de dos niveles, entre piedras que representan las ocho provincias históricas de Corea, como deseo de unidad. Venga cuando se enciendan las luces y mire atrás desde el primer puente para tener la mejor vista.
  pt:
    name: Praça Cheonggye
    description: Uma espiral vermelha e azul de vinte metros marca o início do Cheonggyecheon. É Spring, escultura de Claes Oldenburg e Coosje van Bruggen. A praça foi criada com a recuperação do riacho, em 2005, e uma maquete cem vezes menor antecipa todo o percurso. A água cai quatro metros numa cascata de dois níveis, entre pedras que representam as oito províncias históricas da Coreia, num voto de união. Venha quando as luzes se acenderem e olhe para trás da primeira ponte para ter a melhor vista.
  vi:
    name: Quảng trường Cheonggye
    description: Khối xoắn ốc đỏ và xanh cao hai mươi mét đánh dấu điểm đầu của suối Cheonggyecheon. Đó là tác phẩm Spring của Claes Oldenburg và Coosje van Bruggen. Quảng trường hình thành khi con suối được phục hồi năm 2005, có mô hình thu nhỏ một trăm lần giới thiệu toàn bộ dòng chảy. Nước đổ xuống bốn mét qua thác hai tầng, hai bên là những phiến đá tượng trưng cho tám đạo xưa, gửi gắm ước mong hòa hợp. Hãy đến khi đèn đã sáng và ngoái nhìn từ cây cầu đầu tiên để có góc đẹp nhất.
  th:
    name: ลานชองกเย
    description: เกลียวสีแดงน้ำเงินสูงยี่สิบเมตรบอกจุดเริ่มต้นของคลองชองกเยชอน นี่คือประติมากรรมชื่อสปริง ของแคลส โอลเดนเบิร์ก และโคสเชอ ฟัน บรึกเคิน ลานสร้างขึ้นพร้อมการฟื้นฟูคลองใน ค.ศ. 2005 มีแบบจำลองย่อส่วนหนึ่งต่อร้อยให้เห็นทั้งสายน้ำ น้ำตกสองชั้นสูงสี่เมตรขนาบด้วยหินที่แทนแปดมณฑลในอดีตของเกาหลี สื่อถึงความหวังในความเป็นหนึ่งเดียว แนะนำให้มาหลังเปิดไฟ แล้วมองย้อนจากสะพานแรกซึ่งเป็นมุมที่ดีที่สุด
  id:
    name: Plaza Cheonggye
    description: Spiral merah dan biru setinggi dua puluh meter menandai hulu Cheonggyecheon. Itulah Spring, karya Claes Oldenburg dan Coosje van Bruggen. Plaza ini ditata saat sungai dipulihkan pada 2005, dan miniatur berskala seperseratus memperlihatkan seluruh alirannya. Air jatuh empat meter lewat air terjun dua tingkat, diapit batu-batu yang melambangkan delapan provinsi lama Korea sebagai harapan akan persatuan. Datanglah setelah lampu menyala, lalu menolehlah dari jembatan pertama untuk mendapatkan pemandangan terbaik.
