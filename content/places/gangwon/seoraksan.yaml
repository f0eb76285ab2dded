id: tour-127586
region: gangwon
lat: 38.167524
lng: 128.5168
address: 강원특별자치도 속초시 설악산로 833
importance: 3
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 설악산국립공원
    description: 설악은 눈 덮인 큰 산이라는 뜻으로, 희끗한 화강암 봉우리들은 여름에도 그 이름에 어울립니다. 최고봉인 대청봉은 1,708미터이며, 1982년 국내에서 처음으로 유네스코 생물권보전지역이 되었습니다. 지금 계신 곳은 동해를 마주한 외설악입니다. 케이블카로 권금성에 오르거나, 신흥사의 청동 대불을 지나 울산바위의 긴 계단에 도전할 수 있습니다. 편한 길을 원하시면 맑은 계곡을 따라 비선대까지 걸어 보시기 바랍니다.
  en:
    name: Seoraksan National Park
    description: Seorak means snowy peak, and the pale granite ridges suit the name even in summer. The summit, Daecheongbong, reaches 1,708 metres, and in 1982 these mountains became the country's first UNESCO Biosphere Reserve. You are in Outer Seorak, the side that faces the sea. Ride the cable car to the crags of Gwongeumseong, or pass the great bronze Buddha of Sinheungsa Temple and tackle the long stairs of Ulsanbawi Rock. For a gentler walk, follow the clear stream to Biseondae.
  ja:
    name: 雪岳山国立公園
    description: 雪岳とは雪をいただく高い山という意味で、白っぽい花崗岩の峰々は夏でもその名にふさわしい姿です。最高峰の大青峰は1,708メートルで、1982年に韓国で初めてユネスコの生物圏保存地域になりました。ここは海に面した外雪岳です。ロープウェイで権金城に上ることも、新興寺の青銅の大仏を過ぎて蔚山岩の長い階段に挑むこともできます。楽な道がよければ、澄んだ渓流に沿って飛仙台まで歩いてみてください。
  zh-Hans:
    name: 雪岳山国立公园
    description: 雪岳意为积雪的高山，灰白的花岗岩群峰即使在夏天也与这个名字相称。主峰大青峰海拔1708米，1982年这里成为韩国第一个联合国教科文组织生物圈保护区。您所在的是面朝大海的外雪岳。可以乘缆车登上权金城的岩峰，也可以经过新兴寺的青铜大佛，去挑战蔚山岩的漫长阶梯。想走得轻松些，就沿着清澈的溪流漫步到飞仙台。
  es:
    name: Parque Nacional Seoraksan
    description: Seorak significa cumbre nevada, y sus crestas de granito claro hacen honor al nombre incluso en verano. La cima, Daecheongbong, alcanza 1708 metros, y en 1982 estas montañas fueron la primera Reserva de la Biosfera de la Unesco en el país. Está usted en el Seorak Exterior, la vertiente que mira al mar. Suba en teleférico a los riscos de Gwongeumseong, o pase junto al gran Buda de bronce del templo Sinheungsa y afronte las escaleras de la roca Ulsanbawi. Si prefiere algo suave, siga el arroyo hasta Biseondae.
  pt:
    name: Parque Nacional Seoraksan
    description: Seorak significa pico nevado, e as cristas de granito claro fazem jus ao nome até no verão. O cume, Daecheongbong, chega a 1.708 metros, e em 1982 estas montanhas se tornaram a primeira Reserva da Biosfera da Unesco no país. Você está no Seorak Exterior, o lado voltado para o mar. Suba de teleférico aos penhascos de Gwongeumseong ou passe pelo grande Buda de bronze do templo Sinheungsa e encare a escadaria da rocha Ulsanbawi. Para um passeio mais leve, siga o riacho cristalino até Biseondae.
  vi:
    name: Vườn quốc gia Seoraksan
    description: Seorak nghĩa là núi tuyết, và những sống núi granit sáng màu vẫn xứng với cái tên ấy ngay cả giữa mùa hè. Đỉnh Daecheongbong cao 1.708 mét, và năm 1982 nơi đây trở thành khu dự trữ sinh quyển UNESCO đầu tiên của Hàn Quốc. Bạn đang ở Ngoại Seorak, sườn núi hướng ra biển. Hãy đi cáp treo lên mỏm đá Gwongeumseong, hoặc qua tượng Phật đồng lớn của chùa Sinheungsa rồi chinh phục dãy bậc thang dài lên Ulsanbawi. Nếu muốn nhẹ nhàng hơn, hãy men theo dòng suối trong đến Biseondae.
  th:
    name: อุทยานแห่งชาติซอรักซาน
    description: ซอรักแปลว่าภูเขาหิมะ และสันเขาหินแกรนิตสีอ่อนก็ดูสมชื่อแม้ในฤดูร้อน ยอดแทช็องบงสูง 1,708 เมตร และเมื่อ ค.ศ. 1982 ที่นี่ได้เป็นพื้นที่สงวนชีวมณฑลของยูเนสโกแห่งแรกในประเทศ ขณะนี้คุณอยู่ที่ซอรักฝั่งนอกซึ่งหันหน้าสู่ทะเล จะนั่งกระเช้าขึ้นผาควอนกึมซอง หรือเดินผ่านพระพุทธรูปสำริดองค์ใหญ่ของวัดชินฮึงซาไปพิชิตบันไดยาวของผาอุลซันบาวีก็ได้ หากอยากเดินสบาย ๆ ให้เลียบลำธารใสไปจนถึงพีซอนแด
  id:
    name: Taman Nasional Seoraksan
    description: Seorak berarti puncak bersalju, dan punggung granitnya yang pucat cocok dengan nama itu bahkan pada musim panas. Puncak Daecheongbong mencapai 1.708 meter, dan pada 1982 pegunungan ini menjadi Cagar Biosfer UNESCO pertama di Korea Selatan. Anda berada di Seorak Luar, sisi yang menghadap laut. Naiklah kereta gantung ke tebing Gwongeumseong, atau lewati Buddha perunggu besar di Kuil Sinheungsa lalu taklukkan tangga panjang Batu Ulsanbawi. Untuk jalur yang lebih ringan, susuri sungai jernih sampai Biseondae.
