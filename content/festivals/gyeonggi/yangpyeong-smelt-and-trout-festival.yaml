id: tour-1762432
region: gyeonggi
lat: 37.514496
lng: 127.657393
address: 경기도 양평군 곱다니길 55-2
importance: 2
startDate: '2026-12-05'
endDate: '2027-03-07'
texts:
  ko:
    name: 양평빙송어축제
    description: 농촌 체험 마을인 양평 수미마을의 겨울 주인공은 손가락만 한 은빛 빙어와 힘센 송어입니다. 낚싯줄을 드리워도 좋고, 뜰채로 빙어를 뜨거나 맨손으로 송어를 붙잡아도 됩니다. 들판에서는 눈썰매와 사륜 오토바이가 달립니다. 추워지면 김이 오르는 찐빵을 만들며 쉬어 갈 수 있습니다.
  en:
    name: Yangpyeong Smelt and Trout Festival
    description: Winter at Sumi Village, a farming community in Yangpyeong that welcomes visitors, belongs to finger-sized silver smelt and muscular trout. Drop a line, scoop up smelt with a net or try grabbing a trout with your bare hands. Sleds and quad bikes race across the fields. When the cold bites, take a break and make your own steamed buns.
  ja:
    name: 楊平ワカサギ・マス祭り
    description: 農村体験の里、楊平のスミ村では、指ほどの銀色のワカサギと力の強いマスが冬の主役です。釣り糸を垂らすほか、網でワカサギをすくったり、素手でマスをつかんだりできます。野原では雪ぞりや四輪バギーが走ります。体が冷えたら、湯気の立つあんまんを作ってひと休みしましょう。
  zh-Hans:
    name: 杨平冰鱼鳟鱼节
    description: 在杨平的农村体验村秀美村，冬天的主角是手指大小的银色冰鱼和力气十足的鳟鱼。可以垂钓，也可以用抄网捞冰鱼，或徒手抓鳟鱼。田野上有雪橇和四轮越野车飞驰。觉得冷了，就去做一笼热腾腾的蒸包歇一歇。
  es:
    name: Festival del Eperlano y la Trucha de Yangpyeong
    description: En Sumi, aldea de turismo rural de Yangpyeong, el invierno es de los eperlanos plateados, del tamaño de un dedo, y de las vigorosas truchas. Lance el sedal, saque eperlanos con red o atrape una trucha con las manos. Por los campos corren trineos y cuatrimotos. Cuando apriete el frío, descanse preparando sus propios bollos al vapor.
  pt:
    name: Festival do Eperlano e da Truta de Yangpyeong
    description: Em Sumi, vila de turismo rural de Yangpyeong, o inverno é dos eperlanos prateados, do tamanho de um dedo, e das trutas vigorosas. Jogue a linha, apanhe eperlanos com puçá ou agarre uma truta com as mãos. Trenós e quadriciclos correm pelos campos. Quando o frio apertar, descanse preparando seus próprios pãezinhos no vapor.
  vi:
    name: Lễ hội cá ốt me và cá hồi vân Yangpyeong
    description: Mùa đông ở Sumi, làng du lịch nông thôn của Yangpyeong, thuộc về cá ốt me ánh bạc cỡ ngón tay và cá hồi vân khỏe mạnh. Bạn có thể buông câu, dùng vợt vớt cá ốt me hay tay không bắt cá hồi. Ngoài đồng có xe trượt tuyết và mô tô bốn bánh. Khi thấy lạnh, hãy nghỉ tay làm bánh bao hấp.
  th:
    name: เทศกาลปลาสเมลต์และปลาเทราต์ยังพยอง
    description: ฤดูหนาวของซูมี หมู่บ้านท่องเที่ยวเกษตรในยังพยอง มีปลาสเมลต์สีเงินตัวเท่านิ้วกับปลาเทราต์แรงดีเป็นตัวเอก จะหย่อนเบ็ด ใช้สวิงช้อนปลาสเมลต์ หรือจับปลาเทราต์มือเปล่าก็ได้ กลางทุ่งมีเลื่อนหิมะและรถเอทีวีให้เล่น หนาวเมื่อไรก็แวะพักทำซาลาเปาร้อน ๆ
  id:
    name: Festival Ikan Smelt dan Trout Yangpyeong
    description: Musim dingin di Sumi, desa wisata pertanian di Yangpyeong, adalah milik ikan smelt perak seukuran jari dan trout yang bertenaga. Turunkan pancing, serok smelt dengan jaring, atau tangkap trout dengan tangan kosong. Kereta luncur dan motor roda empat melaju di ladang. Saat kedinginan, beristirahatlah sambil membuat bakpao sendiri.
