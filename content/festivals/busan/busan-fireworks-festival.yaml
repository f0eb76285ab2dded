id: tour-235076
region: busan
lat: 35.153773
lng: 129.11852
address: 부산광역시 수영구 광안해변로 219
importance: 3
startDate: '2026-11-07'
endDate: '2026-11-07'
texts:
  ko:
    name: 부산불꽃축제
    description: 가을 하룻밤, 광안리 앞바다 전체가 무대가 됩니다. 음악에 맞춰 바다 위로 불꽃이 솟고, 광안대교에서는 빛이 폭포처럼 쏟아집니다. 2005년 아시아태평양경제협력체 정상회의를 축하한 공연에서 시작되었습니다. 해변은 몇 시간 전부터 가득 차니 좌석을 예매하거나 일찍 도착하고, 오갈 때는 도시철도를 이용하시기 바랍니다.
  en:
    name: Busan Fireworks Festival
    description: For one autumn night, the whole bay at Gwangalli Beach becomes a stage. Fireworks rise from the sea in time with music, and sparks pour from Gwangan Bridge like a waterfall. The show began in 2005 to mark an APEC summit. The sand fills hours ahead, so book a seat or arrive early, and travel by metro.
  ja:
    name: 釜山花火祭り
    description: 秋の一夜、広安里の海全体が舞台になります。音楽に合わせて海上から花火が上がり、広安大橋からは光が滝のように降り注ぎます。2005年のアジア太平洋経済協力の首脳会議を祝う催しが始まりでした。浜は何時間も前から埋まるので、席を予約するか早めに到着し、移動には地下鉄をご利用ください。
  zh-Hans:
    name: 釜山烟花节
    description: 秋天的这一夜，广安里整片海湾都是舞台。烟花随着音乐从海上升起，火光如瀑布般从广安大桥倾泻而下。它起源于2005年庆祝亚太经合组织峰会的表演。沙滩提前几小时就会挤满，请预订座位或尽早到场，往返最好乘地铁。
  es:
    name: Festival de Fuegos Artificiales de Busan
    description: Durante una noche de otoño, toda la bahía de Gwangalli es un escenario. Los fuegos suben del mar al ritmo de la música y las chispas caen del puente Gwangan como una cascada. El espectáculo nació en 2005 para celebrar una cumbre del APEC. La playa se llena horas antes, así que reserve asiento o llegue temprano, y vaya en metro.
  pt:
    name: Festival de Fogos de Artifício de Busan
    description: Por uma noite de outono, toda a baía de Gwangalli vira palco. Os fogos sobem do mar no ritmo da música, e as faíscas caem da ponte Gwangan como uma cachoeira. O espetáculo nasceu em 2005 para celebrar uma cúpula da APEC. A areia lota horas antes, então reserve um assento ou chegue cedo, e vá de metrô.
  vi:
    name: Lễ hội pháo hoa Busan
    description: Trong một đêm thu, cả vịnh Gwangalli trở thành sân khấu. Pháo hoa vút lên từ biển theo tiếng nhạc, và tia lửa đổ xuống từ cầu Gwangan như thác. Màn trình diễn ra đời năm 2005 để chào mừng hội nghị cấp cao APEC. Bãi cát kín người từ nhiều giờ trước, nên hãy đặt ghế hoặc đến sớm và đi bằng tàu điện.
  th:
    name: เทศกาลพลุปูซาน
    description: ในคืนหนึ่งของฤดูใบไม้ร่วง อ่าวควังอัลลีทั้งอ่าวจะกลายเป็นเวที พลุพุ่งขึ้นจากทะเลตามจังหวะดนตรี และประกายไฟไหลลงจากสะพานควังอันราวน้ำตก งานเริ่มใน ค.ศ. 2005 เพื่อฉลองการประชุมผู้นำเอเปค หาดจะเต็มล่วงหน้าหลายชั่วโมง จึงควรจองที่นั่งหรือมาแต่เนิ่น ๆ และเดินทางด้วยรถไฟใต้ดิน
  id:
    name: Festival Kembang Api Busan
    description: Selama satu malam musim gugur, seluruh teluk Gwangalli menjadi panggung. Kembang api melesat dari laut seirama musik, dan percikan tercurah dari Jembatan Gwangan seperti air terjun. Pertunjukan ini bermula pada 2005 untuk merayakan konferensi puncak APEC. Pantai penuh berjam-jam sebelumnya, jadi pesan kursi atau datang lebih awal, dan naiklah metro.
