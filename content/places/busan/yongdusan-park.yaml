id: tour-126121
region: busan
lat: 35.100444
lng: 129.032664
address: 부산광역시 중구 용두산길 37-55
importance: 3
category: nature
placeType: park
texts:
  ko:
    name: 용두산공원
    description: 바다에서 올라오는 용의 머리를 닮았다는 이 언덕에는 부산의 역사가 겹겹이 쌓여 있습니다. 조선 후기에는 일본과 교역하던 왜관이 둘레에 있었고, 일제강점기에는 신사가 섰으며, 한국전쟁 때는 피란민의 판잣집이 비탈을 덮었다가 1954년 큰불로 사라졌습니다. 지금은 이순신 동상이 항구를 바라보고, 그 뒤에 1973년에 세운 부산타워가 서 있습니다. 광복로에서 에스컬레이터를 타고 올라, 전망대에서 자갈치시장과 영도, 부두의 크레인을 찾아보십시오.
  en:
    name: Yongdusan Park
    description: Said to resemble a dragon's head rising from the sea, this hill holds Busan's history in layers. A Japanese trading post surrounded it in late Joseon times, and a Shinto shrine stood here under colonial rule. Korean War refugees then covered the slopes with shacks, which burned in 1954. Today a statue of Admiral Yi Sun-sin watches the harbour, with Busan Tower, built in 1973, behind him. Ride the escalators up from Gwangbok-ro, and from the tower pick out Jagalchi Market, Yeongdo Island and the dockside cranes.
  ja:
    name: 龍頭山公園
    description: 海から上がる龍の頭に似ているというこの丘には、釜山の歴史が積み重なっています。朝鮮時代後期には日本との交易拠点の倭館が周りにあり、植民地期には神社が立ち、朝鮮戦争のときは避難民のバラックが斜面を覆いましたが、1954年の大火で焼けました。今は李舜臣の像が港を見守り、その後ろに1973年完成の釜山タワーがそびえます。光復路からエスカレーターで上がり、展望台からチャガルチ市場や影島、埠頭のクレーンを探してみてください。
  zh-Hans:
    name: 龙头山公园
    description: 这座山丘据说形似出海的龙头，釜山的历史在这里层层叠加。朝鲜王朝后期，对日贸易的倭馆环绕山脚；殖民统治时期，山上建有神社；朝鲜战争时，难民的棚屋布满山坡，又在1954年毁于大火。如今，李舜臣铜像守望着港口，身后是1973年建成的釜山塔。可以从光复路乘自动扶梯上山，再登塔寻找札嘎其市场、影岛和码头上的起重机。
  es:
    name: Parque Yongdusan
    description: Esta colina, que recordaría la cabeza de un dragón saliendo del mar, guarda por capas la historia de Busan. A finales de Joseon la rodeaba una factoría japonesa, y en la época colonial tuvo un santuario sintoísta. Luego los refugiados de la guerra la cubrieron de chozas, que ardieron en 1954. Hoy la estatua del almirante Yi Sun-sin vigila el puerto, con la Torre de Busan, de 1973, a su espalda. Suba por las escaleras mecánicas desde Gwangbok-ro y localice desde la torre el mercado de Jagalchi, Yeongdo y las grúas.
  pt:
    name: Parque Yongdusan
    description: Esta colina, que lembraria a cabeça de um dragão saindo do mar, guarda em camadas a história de Busan. No fim de Joseon, um entreposto japonês a cercava, e no período colonial houve aqui um santuário xintoísta. Depois, refugiados da guerra a cobriram de barracos, que queimaram em 1954. Hoje a estátua do almirante Yi Sun-sin vigia o porto, com a Torre de Busan, de 1973, às costas. Suba pelas escadas rolantes da Gwangbok-ro e, da torre, localize o Mercado de Jagalchi, Yeongdo e os guindastes do cais.
  vi:
    name: Công viên Yongdusan
    description: Ngọn đồi được ví như đầu rồng nhô lên từ biển này chất chứa nhiều lớp lịch sử Busan. Cuối thời Joseon, thương quán Nhật Bản bao quanh đồi, và thời thuộc địa nơi đây có đền Thần đạo. Sau đó dân chạy nạn chiến tranh dựng lều kín sườn đồi, rồi tất cả cháy rụi năm 1954. Ngày nay tượng đô đốc Yi Sun-sin trông ra cảng, phía sau là tháp Busan xây năm 1973. Hãy đi thang cuốn từ phố Gwangbok-ro rồi lên tháp tìm chợ Jagalchi, đảo Yeongdo và những cần cẩu bến cảng.
  th:
    name: สวนยงดูซาน
    description: เนินเขาที่ว่ากันว่าเหมือนหัวมังกรโผล่จากทะเลนี้เก็บประวัติศาสตร์ปูซานไว้เป็นชั้น ๆ ปลายสมัยโชซอนมีสถานีการค้าของญี่ปุ่นอยู่โดยรอบ สมัยอาณานิคมมีศาลเจ้าชินโต ต่อมาผู้ลี้ภัยสงครามเกาหลีปลูกเพิงเต็มเนิน ก่อนถูกไฟไหม้ใน ค.ศ. 1954 ปัจจุบันรูปปั้นแม่ทัพอีซุนชินเฝ้ามองท่าเรือ โดยมีปูซานทาวเวอร์ซึ่งสร้างใน ค.ศ. 1973 อยู่ด้านหลัง ขึ้นบันไดเลื่อนจากถนนควังบกโน แล้วมองหาตลาดชากัลชี เกาะยองโด และปั้นจั่นท่าเรือจากบนหอ
  id:
    name: Taman Yongdusan
    description: Bukit yang konon mirip kepala naga muncul dari laut ini menyimpan sejarah Busan berlapis-lapis. Pos dagang Jepang mengelilinginya pada akhir zaman Joseon, dan kuil Shinto berdiri di sini semasa penjajahan. Pengungsi Perang Korea lalu memenuhi lerengnya dengan gubuk, yang terbakar pada 1954. Kini patung Laksamana Yi Sun-sin mengawasi pelabuhan, dengan Menara Busan dari 1973 di belakangnya. Naiklah eskalator dari Gwangbok-ro, lalu dari menara temukan Pasar Jagalchi, Pulau Yeongdo, dan derek dermaga.
