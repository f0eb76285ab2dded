- id: 1597-battle-of-chilcheollyang
  year: 1597
  calendar: gregorian
  lunarDate: { year: 1597, month: 7, day: 16 }
  placeIds: [tour-2763965]
  source:
    dataset: kowiki-article
    reference: 남원 전투
  texts:
    ko:
      title: 칠천량 해전
      summary: 이순신이 파직된 사이 원균이 이끈 조선 수군이 거제 앞바다에서 거의 전멸했습니다. 한산도의 본영도 이때 불탔고, 그 터에는 훗날 제승당이 세워졌습니다.
    en:
      title: Disaster at Chilcheollyang
      summary: With Yi Sun-sin removed from command, the Joseon fleet under Won Gyun was almost wiped out off Geoje. The naval headquarters on Hansando was burned in the retreat, and Jeseungdang Hall was later built on its site.
    ja:
      title: 漆川梁海戦
      summary: 李舜臣が解任されている間に、元均率いる朝鮮水軍が巨済沖でほぼ壊滅しました。閑山島の本営もこのとき焼かれ、跡地には後に制勝堂が建てられました。
    zh-Hans:
      title: 漆川梁海战
      summary: 李舜臣被革职期间，元均率领的朝鲜水军在巨济近海几乎全军覆没。闲山岛的大本营也在撤退时被烧毁，后来在原址建起了制胜堂。
    es:
      title: Desastre en Chilcheollyang
      summary: Destituido Yi Sun-sin, la flota de Joseon al mando de Won Gyun fue casi aniquilada frente a Geoje. El cuartel naval de Hansando ardió en la retirada, y allí se levantó después el pabellón Jeseungdang.
    pt:
      title: Desastre em Chilcheollyang
      summary: Com Yi Sun-sin destituído, a frota de Joseon sob Won Gyun foi quase aniquilada perto de Geoje. O quartel naval de Hansando foi queimado na retirada, e ali se ergueu depois o pavilhão Jeseungdang.
    vi:
      title: Thảm bại ở Chilcheollyang
      summary: Khi Yi Sun-sin bị cách chức, hạm đội Joseon của Won Gyun gần như bị tiêu diệt ngoài khơi Geoje. Bản doanh thủy quân ở Hansando bị đốt lúc rút lui, về sau Jeseungdang được dựng trên nền cũ.
    th:
      title: ความพ่ายแพ้ที่ชิลชอลลยัง
      summary: ขณะอีซุนชินถูกปลด กองเรือโชซอนของวอนกยุนถูกทำลายเกือบหมดนอกฝั่งคอเจ กองบัญชาการบนเกาะฮันซันโดถูกเผาระหว่างถอย และต่อมามีการสร้างเชซึงดังขึ้นแทนที่
    id:
      title: Bencana di Chilcheollyang
      summary: Saat Yi Sun-sin dicopot, armada Joseon di bawah Won Gyun nyaris musnah di lepas Geoje. Markas angkatan laut di Hansando dibakar ketika mundur, dan Jeseungdang kelak dibangun di tempatnya.
