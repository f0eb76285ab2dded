- id: 1679-relief-for-ganghwa-builders
  year: 1679
  calendar: gregorian
  lunarDate: { year: 1679, month: 3, day: 6 }
  placeIds: [tour-127213]
  source:
    dataset: annals
    reference: wsa_10503006_003
  texts:
    ko:
      title: 돈대 공사에 지친 백성을 돕다
      summary: 숙종이 강화도 해안에 돈대를 쌓는 공사로 고달픈 백성들에게 구호를 베풀었습니다. 그해 봄 섬 둘레에 48개의 돌 보루가 세워졌고, 광성보에서 그 일부를 걸어 볼 수 있습니다.
    en:
      title: Relief for Ganghwa's fort builders
      summary: King Sukjong granted relief to people burdened by the building of stone gun posts along the coast of Ganghwado. Forty-eight of these small forts went up around the island that spring, and you can walk through some of them at Gwangseongbo.
    ja:
      title: 砦の工事に苦しむ民を救済
      summary: 粛宗は、江華島の海岸に墩台という石の砦を築く工事で疲弊した人々に救済を施しました。その春、島の周囲に48の墩台が築かれ、広城堡ではその一部を歩いて見られます。
    zh-Hans:
      title: 赈济修筑墩台的百姓
      summary: 肃宗下令赈济因在江华岛沿海修筑墩台而困苦的百姓。那年春天，环岛共建起四十八座这样的石砌小堡，在广城堡可以走进其中几座。
    es:
      title: Ayuda para los constructores de Ganghwa
      summary: El rey Sukjong socorrió a la población agobiada por la construcción de fortines de piedra en la costa de Ganghwado. Aquella primavera se levantaron cuarenta y ocho alrededor de la isla, y algunos pueden recorrerse en Gwangseongbo.
    pt:
      title: Auxílio aos construtores de Ganghwa
      summary: O rei Sukjong socorreu a população sobrecarregada pela construção de fortins de pedra na costa de Ganghwado. Naquela primavera ergueram-se quarenta e oito ao redor da ilha, e alguns podem ser percorridos em Gwangseongbo.
    vi:
      title: Cứu trợ dân xây đồn ở Ganghwa
      summary: Vua Sukjong ban cứu trợ cho dân chúng khốn khổ vì việc xây các đồn đá dọc bờ biển Ganghwado. Mùa xuân ấy, bốn mươi tám đồn nhỏ mọc lên quanh đảo, và bạn có thể thăm vài đồn ở Gwangseongbo.
    th:
      title: บรรเทาทุกข์ผู้สร้างป้อมคังฮวา
      summary: พระเจ้าซุกจงพระราชทานความช่วยเหลือแก่ราษฎรที่ลำบากเพราะการสร้างป้อมหินตามชายฝั่งเกาะคังฮวาโด ฤดูใบไม้ผลินั้นมีป้อมเล็ก 48 แห่งเกิดขึ้นรอบเกาะ และเดินชมบางแห่งได้ที่ควังซองโบ
    id:
      title: Bantuan bagi pembangun benteng Ganghwa
      summary: Raja Sukjong memberi bantuan kepada rakyat yang terbebani pembangunan kubu batu di sepanjang pantai Ganghwado. Empat puluh delapan benteng kecil berdiri di sekeliling pulau pada musim semi itu, dan beberapa dapat dijelajahi di Gwangseongbo.
