id: tour-527710
region: gyeonggi
lat: 37.293098
lng: 127.385685
address: 경기도 이천시 신둔면 도자예술로5번길 109
importance: 3
startDate: '2026-04-24'
endDate: '2026-05-05'
texts:
  ko:
    name: 이천도자기축제
    description: 좋은 흙과 가마 기술로 이름난 이천에서 도예가들이 공방 문을 활짝 엽니다. 도자예술마을과 사기막골 골목에는 비취색 청자와 백자부터 요즘 식탁에 어울리는 그릇까지 나옵니다. 만든 사람과 이야기를 나누며 찻잔 하나를 고를 수 있습니다. 직접 물레 앞에 앉아 흙을 빚어 보는 체험도 있습니다.
  en:
    name: Icheon Ceramics Festival
    description: Potters throw open their studios in Icheon, a town known for good clay and skill at the kiln. The lanes of the ceramic art village and Sagimakgol fill with everything from jade-green celadon and white porcelain to modern tableware. You can choose a teacup while chatting with its maker, or sit at the wheel and shape the clay yourself.
  ja:
    name: 利川陶磁器祭り
    description: 良い土と窯の技で知られる利川で、陶芸家たちが工房の扉を開きます。陶磁芸術村とサギマッコルの路地には、翡翠色の青磁や白磁から今の食卓に合う器までが並びます。作り手と話しながら湯のみを選べるのが魅力です。自分でろくろの前に座り、土を形にする体験もできます。
  zh-Hans:
    name: 利川陶瓷节
    description: 利川以好土和烧窑技艺著称，节日期间陶艺家纷纷敞开工作室。陶瓷艺术村和沙器幕谷的巷子里，从翡色青瓷、白瓷到现代餐具一应俱全。可以一边与作者聊天，一边挑选茶杯，也可以坐到转盘前亲手拉坯。
  es:
    name: Festival de la Cerámica de Icheon
    description: Los alfareros abren sus talleres en Icheon, ciudad conocida por su buena arcilla y su dominio del horno. Las calles de la aldea de arte cerámico y de Sagimakgol se llenan de celadón verde jade, porcelana blanca y vajilla moderna. Puede elegir una taza mientras charla con su autor o sentarse al torno y modelar el barro usted mismo.
  pt:
    name: Festival da Cerâmica de Icheon
    description: Os ceramistas abrem seus ateliês em Icheon, cidade conhecida pela boa argila e pelo domínio do forno. As ruas da vila de arte cerâmica e de Sagimakgol se enchem de celadon verde-jade, porcelana branca e louça moderna. Você pode escolher uma xícara conversando com quem a fez ou sentar-se ao torno e moldar o barro.
  vi:
    name: Lễ hội gốm sứ Icheon
    description: Các nghệ nhân rộng cửa xưởng đón khách ở Icheon, vùng nổi tiếng nhờ đất tốt và tài nung gốm. Ngõ nhỏ của làng nghệ thuật gốm và Sagimakgol bày đủ từ gốm men ngọc, sứ trắng đến bát đĩa hiện đại. Bạn có thể vừa chọn tách trà vừa trò chuyện với người làm ra nó, hoặc ngồi vào bàn xoay tự tay nặn đất.
  th:
    name: เทศกาลเซรามิกอีชอน
    description: ช่างปั้นพร้อมใจเปิดสตูดิโอในอีชอน เมืองที่ขึ้นชื่อเรื่องดินดีและฝีมือการเผา ตรอกในหมู่บ้านศิลปะเซรามิกและซากีมักกลมีตั้งแต่ศิลาดลสีหยก เครื่องกระเบื้องขาว ไปจนถึงจานชามร่วมสมัย จะเลือกถ้วยชาพลางคุยกับคนปั้น หรือนั่งหน้าแป้นหมุนขึ้นรูปดินด้วยตัวเองก็ได้
  id:
    name: Festival Keramik Icheon
    description: Para perajin membuka sanggarnya di Icheon, kota yang dikenal berkat tanah liat bermutu dan keahlian membakarnya. Lorong desa seni keramik dan Sagimakgol dipenuhi seladon hijau giok, porselen putih, hingga peranti makan modern. Anda dapat memilih cangkir sambil berbincang dengan pembuatnya, atau duduk di meja putar dan membentuk tanah liat sendiri.
