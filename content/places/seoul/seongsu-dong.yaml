id: tour-2930901
region: seoul
lat: 37.543198
lng: 127.056598
address: 서울특별시 성동구 성수동2가
importance: 3
category: culture
placeType: street
isTop100: true
texts:
  ko:
    name: 성수동 카페거리
    description: 자동차 정비소 옆에 커피를 기다리는 줄이 늘어서는 동네입니다. 성수동은 오랫동안 구두 공방과 인쇄소가 모인 공장 지대였습니다. 낡은 대림창고가 옛 간판을 그대로 단 채 패션쇼와 전시를 열면서 변화가 시작되었고, 다른 붉은 벽돌 건물들도 뒤따라 카페와 매장이 되었습니다. 중심 거리인 연무장길에서는 팝업 스토어가 끊임없이 바뀌어 올 때마다 풍경이 다릅니다. 새 가게들 사이에서 가죽 두루마리를 쌓아 둔 상점과 지금도 손으로 구두를 짓는 장인들을 찾아보십시오.
  en:
    name: Seongsu-dong Cafe Street
    description: In this neighbourhood, the line for coffee forms next to a car repair shop. Seongsu-dong was long a factory district of shoemakers and printers. Change began when the old Daelim warehouse, its original sign still in place, started hosting fashion shows and exhibitions, and other red brick buildings followed as cafes and boutiques. Along Yeonmujang-gil, the main street, pop-up stores turn over so quickly that no two visits look alike. Between them, watch for shops stacked with rolls of leather and craftspeople still making shoes by hand.
  ja:
    name: 聖水洞カフェ通り
    description: 自動車整備工場の隣に、コーヒーを待つ行列ができる街です。聖水洞は長い間、靴工房と印刷所が集まる工場地帯でした。古い大林倉庫が昔の看板を掲げたままファッションショーや展示を開いたのを機に、ほかの赤煉瓦の建物もカフェやショップに変わりました。中心の通りであるヨンムジャンキルでは、期間限定の店が次々と入れ替わり、訪れるたびに景色が違います。その合間に、革を積み上げた店や、今も手で靴を作る職人を探してみてください。
  zh-Hans:
    name: 圣水洞咖啡街
    description: 在这个街区，等咖啡的队伍就排在汽车修理厂旁边。圣水洞长期是制鞋作坊和印刷厂聚集的工业区。老旧的大林仓库挂着原来的招牌办起时装秀和展览，带动其他红砖建筑也变成了咖啡馆和精品店。主街演武场路上的快闪店更换极快，每次来都是不同的景象。在新店之间，不妨找找堆满成卷皮革的铺子，以及仍在手工制鞋的匠人。
  es:
    name: Calle de los cafés de Seongsu-dong
    description: En este barrio, la cola para el café se forma junto a un taller mecánico. Seongsu-dong fue durante mucho tiempo zona de zapateros e imprentas. El cambio llegó cuando el viejo almacén Daelim, con su rótulo original, empezó a acoger desfiles y exposiciones, y otros edificios de ladrillo se convirtieron en cafés y boutiques. En Yeonmujang-gil, la calle principal, las tiendas efímeras cambian tan rápido que no hay dos visitas iguales. Entre ellas, busque los comercios repletos de rollos de cuero y a los artesanos que aún hacen zapatos a mano.
  pt:
    name: Rua dos cafés de Seongsu-dong
    description: Neste bairro, a fila do café se forma ao lado de uma oficina mecânica. Seongsu-dong foi por muito tempo uma zona de sapateiros e gráficas. A mudança veio quando o velho armazém Daelim, ainda com a placa original, passou a receber desfiles e exposições, e outros prédios de tijolos viraram cafés e butiques. Na Yeonmujang-gil, a rua principal, as lojas temporárias mudam tão depressa que não há duas visitas iguais. Entre elas, procure os comércios cheios de rolos de couro e os artesãos que ainda fazem sapatos à mão.
  vi:
    name: Phố cà phê Seongsu-dong
    description: Ở khu phố này, hàng người chờ cà phê xếp ngay cạnh tiệm sửa ô tô. Seongsu-dong từ lâu là khu xưởng giày và nhà in. Thay đổi bắt đầu khi nhà kho Daelim cũ, vẫn giữ nguyên biển hiệu, tổ chức trình diễn thời trang và triển lãm, rồi các tòa gạch đỏ khác lần lượt thành quán cà phê và cửa hiệu. Trên trục chính Yeonmujang-gil, các cửa hàng ngắn hạn đổi nhanh đến mức mỗi lần ghé lại một khác. Xen giữa chúng, hãy tìm những tiệm chất đầy cuộn da và người thợ vẫn đóng giày bằng tay.
  th:
    name: ถนนคาเฟ่ซองซูดง
    description: ในย่านนี้ แถวรอกาแฟต่อกันอยู่ข้างอู่ซ่อมรถ ซองซูดงเป็นเขตโรงงานรองเท้าและโรงพิมพ์มานาน ความเปลี่ยนแปลงเริ่มเมื่อโกดังแทริมเก่าซึ่งยังติดป้ายเดิมหันมาจัดแฟชั่นโชว์และนิทรรศการ แล้วอาคารอิฐแดงหลังอื่นก็กลายเป็นคาเฟ่และร้านบูติกตามมา บนถนนสายหลักยอนมูจังกิล ร้านป๊อปอัปผลัดเปลี่ยนเร็วจนมาแต่ละครั้งไม่เหมือนกัน ระหว่างร้านใหม่ ๆ ลองมองหาร้านที่กองม้วนหนังไว้เต็มและช่างที่ยังทำรองเท้าด้วยมือ
  id:
    name: Jalan Kafe Seongsu-dong
    description: Di kawasan ini, antrean kopi mengular di samping bengkel mobil. Seongsu-dong lama dikenal sebagai daerah pabrik sepatu dan percetakan. Perubahan dimulai ketika gudang tua Daelim, dengan papan nama aslinya, menggelar peragaan busana dan pameran, lalu bangunan bata merah lain menyusul menjadi kafe dan butik. Di jalan utamanya, Yeonmujang-gil, gerai sementara berganti begitu cepat sehingga setiap kunjungan terasa berbeda. Di sela-selanya, carilah toko yang penuh gulungan kulit dan perajin yang masih membuat sepatu dengan tangan.
