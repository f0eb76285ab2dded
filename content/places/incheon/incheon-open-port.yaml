id: tour-947611
region: incheon
lat: 37.472882
lng: 126.620992
address: 인천광역시 제물포구 관동1가
importance: 3
category: history
placeType: street
petPolicy: allowed
texts:
  ko:
    name: 인천 개항장 거리
    description: '1883년 항구가 열리자 작은 포구 제물포는 바깥세상이 조선으로 들어오는 문이 되었습니다. 여러 나라가 조계를 두었고, 은행과 호텔, 서양식 공원이 잇달아 생겼습니다. 그때의 일본 은행 건물들은 지금 박물관이 되었고, 붉은 벽돌 창고들은 예술가의 작업실과 전시장으로 쓰입니다. 청나라와 일본의 조계를 가르던 돌계단을 꼭 찾아보십시오. 양옆의 석등과 건물 양식이 서로 다릅니다. 계단 위로 계속 오르면 항구가 내려다보이는 자유공원입니다.'
  en:
    name: Incheon Open Port Street
    description: When its port opened in 1883, the village of Jemulpo became the outside world's door into Korea. Foreign powers laid out concessions, and banks, a hotel and a Western-style park soon followed. The Japanese banks of that era are now museums, and red brick warehouses serve as artists' studios and galleries. Be sure to find the stone stairway that divided the Chinese and Japanese concessions, with different lanterns and architecture on each side. Keep climbing and you will reach Jayu Park, overlooking the harbour.
  ja:
    name: 仁川開港場通り
    description: '1883年の開港で、小さな港だった済物浦は外の世界が朝鮮へ入る玄関になりました。各国が租界を置き、銀行やホテル、西洋式の公園が次々と生まれました。当時の日本の銀行は今では博物館に、赤煉瓦の倉庫は芸術家のアトリエや展示場になっています。清と日本の租界を分けていた石段をぜひ探してください。左右で石灯籠も建物の様式も異なります。そのまま上っていけば、港を見下ろす自由公園に着きます。'
  zh-Hans:
    name: 仁川开港场街
    description: '1883年开港后，小渔村济物浦成了外部世界进入朝鲜的门户。各国在此设立租界，银行、旅馆和西式公园相继出现。当年的日本银行如今成了博物馆，红砖仓库则用作艺术家的工作室和展厅。请一定找到那道划分清朝租界与日本租界的石阶，两侧的石灯和建筑风格各不相同。顺着台阶继续往上走，就是可以俯瞰港口的自由公园。'
  es:
    name: Barrio del Puerto Abierto de Incheon
    description: Al abrirse su puerto en 1883, la aldea de Jemulpo se convirtió en la puerta de entrada del mundo a Corea. Las potencias extranjeras trazaron concesiones, y pronto llegaron bancos, un hotel y un parque de estilo occidental. Los bancos japoneses de entonces son hoy museos, y los almacenes de ladrillo, talleres y galerías de arte. No se pierda la escalinata que separaba las concesiones china y japonesa, con linternas y arquitectura distintas a cada lado. Si sigue subiendo, llegará al parque Jayu, con vistas al puerto.
  pt:
    name: Bairro do Porto Aberto de Incheon
    description: Com a abertura do porto em 1883, o povoado de Jemulpo tornou-se a porta de entrada do mundo na Coreia. Potências estrangeiras demarcaram concessões, e logo vieram bancos, um hotel e um parque em estilo ocidental. Os bancos japoneses da época hoje são museus, e os armazéns de tijolos viraram ateliês e galerias. Não deixe de ver a escadaria que separava as concessões chinesa e japonesa, com lanternas e arquitetura diferentes de cada lado. Continue subindo e você chegará ao parque Jayu, com vista para o porto.
  vi:
    name: Phố cảng mở Incheon
    description: Khi mở cảng năm 1883, làng Jemulpo trở thành cánh cửa đưa thế giới vào Hàn Quốc. Các cường quốc lập tô giới, rồi ngân hàng, khách sạn và công viên kiểu Tây lần lượt xuất hiện. Những ngân hàng Nhật thời ấy nay là bảo tàng, còn các nhà kho gạch đỏ thành xưởng sáng tác và phòng tranh. Đừng bỏ qua bậc thang đá từng phân chia tô giới nhà Thanh và Nhật Bản, với đèn đá và kiến trúc mỗi bên một kiểu. Leo tiếp lên, bạn sẽ tới công viên Jayu nhìn xuống bến cảng.
  th:
    name: ย่านเมืองท่าเก่าอินชอน
    description: เมื่อเปิดท่าเรือใน ค.ศ. 1883 หมู่บ้านเชมุลโพก็กลายเป็นประตูที่โลกภายนอกเข้าสู่เกาหลี ชาติต่าง ๆ ตั้งเขตเช่า แล้วธนาคาร โรงแรม และสวนแบบตะวันตกก็ตามมา ธนาคารญี่ปุ่นในยุคนั้นปัจจุบันเป็นพิพิธภัณฑ์ ส่วนโกดังอิฐแดงเป็นสตูดิโอและหอศิลป์ อย่าพลาดบันไดหินที่เคยแบ่งเขตเช่าของจีนกับญี่ปุ่น โคมหินและอาคารสองฝั่งมีรูปแบบต่างกัน หากเดินขึ้นต่อไปจะถึงสวนชายูซึ่งมองเห็นท่าเรือ
  id:
    name: Kawasan Pelabuhan Lama Incheon
    description: Ketika pelabuhannya dibuka pada 1883, Desa Jemulpo menjadi pintu masuk dunia luar ke Korea. Negara-negara asing mendirikan konsesi, lalu bank, hotel, dan taman bergaya Barat segera menyusul. Bank-bank Jepang dari masa itu kini menjadi museum, sedangkan gudang bata merah dipakai sebagai studio dan galeri seni. Jangan lewatkan tangga batu yang memisahkan konsesi Tiongkok dan Jepang, dengan lentera serta arsitektur berbeda di tiap sisinya. Teruslah mendaki dan Anda akan tiba di Taman Jayu yang menghadap pelabuhan.
